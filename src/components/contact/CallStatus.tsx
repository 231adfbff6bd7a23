import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServerNow } from '../../hooks/useServerNow';
import type { Call } from '../../store/call/callState';
import { formatTimer } from '../../utils/format';
import { Text } from '../ui/Text';

interface CallStatusProps {
  call: Call;
  isCompact?: boolean;
}

/** The elapsed time of a connected call; otherwise its phase, or why it ended. */
export function CallStatus({ call, isCompact }: CallStatusProps): ReactElement {
  const { t } = useTranslation();
  const now = useServerNow(500);
  const { phase, endReason, connectedAt } = call;
  const status = endReason
    ? t(`contact.call.endTitles.${endReason}`)
    : t(`contact.call.phases.${phase}`);
  useAnnouncement(status);

  return phase === 'connected' && connectedAt !== null ? (
    <Text role="timer" variant={isCompact ? 'figure' : 'figureMedium'} color="onBrand">
      {formatTimer((now - connectedAt) / 1000)}
    </Text>
  ) : (
    <Text
      variant={isCompact ? 'caption' : 'button'}
      color="onBrand"
      className={isCompact ? '' : 'text-center'}
    >
      {status}
    </Text>
  );
}
