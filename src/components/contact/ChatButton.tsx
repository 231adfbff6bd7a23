import type { Trip } from '../../api/types';
import type { ReactElement } from 'react';

export function ChatButton(_props: { trip: Trip; showsLabel?: boolean }): ReactElement | null {
  return null;
}
