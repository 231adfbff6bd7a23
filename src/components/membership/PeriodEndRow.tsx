import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SubscriptionStatus } from '../../api/subscriptions';
import { formatShortDate } from '../../utils/dates';
import { DetailRow } from '../ui/Rows';

const LABEL_KEYS = {
  none: 'endedOn',
  active: 'nextRenewal',
  past_due: 'endedOn',
  cancelled: 'endsOn',
  expired: 'endedOn',
} as const;

export function PeriodEndRow({
  status,
  periodEnd,
}: {
  status: SubscriptionStatus;
  periodEnd: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailRow
      label={t(`membership.subscription.${LABEL_KEYS[status]}`)}
      value={formatShortDate(periodEnd)}
    />
  );
}
