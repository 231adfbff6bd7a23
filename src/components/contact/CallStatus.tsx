import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServerNow } from '../../hooks/useServerNow';
import type { Call } from '../../store/call/callState';
import { formatTimer } from '../../utils/format';
import { Text } from '../ui/Text';

function ElapsedTime({ since }: { since: number }): string {
  return formatTimer((useServerNow(500) - since) / 1000);
}

interface CallStatusProps {
  call: Call;
  isCompact?: boolean;
}

/** The elapsed time of a connected call; otherwise its phase, or why it ended. */
export function CallStatus({ call, isCompact }: CallStatusProps): ReactElement {
  const { t } = useTranslation();
  const { phase, endReason, connectedAt } = call;
  const status = endReason
    ? t(`contact.call.endTitles.${endReason}`)
    : t(`contact.call.phases.${phase}`);
  useAnnouncement(status);

  return phase === 'connected' && connectedAt !== null ? (
    <Text role="timer" variant={isCompact ? 'figure' : 'figureMedium'} color="onBrand">
      <ElapsedTime since={connectedAt} />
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
