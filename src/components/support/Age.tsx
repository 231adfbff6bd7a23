import type { ReactElement } from 'react';
import { useServerNow } from '../../hooks/useServerNow';
import { Text } from '../ui/Text';
import { formatAge } from './labels';

const REFRESH_INTERVAL_MS = 20_000;

/** How long ago `time` was, kept current. */
export function Age({ time }: { time: string }): ReactElement {
  return <Text variant="label">{formatAge(time, useServerNow(REFRESH_INTERVAL_MS))}</Text>;
}
