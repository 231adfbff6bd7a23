import { BadgeCheck, Banknote, CalendarCheck, Clock } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Subscription } from '../../../api/subscriptions';
import { PeriodEndRow } from '../../../components/membership/PeriodEndRow';
import { formatDrivingDeadline } from '../../../components/membership/subscriptionText';
import { Banner } from '../../../components/ui/Banner';
import { RowGroup } from '../../../components/ui/Card';
import { DetailRow, ListRow } from '../../../components/ui/Rows';
import { formatShortDate } from '../../../utils/dates';
import { formatPesos } from '../../../utils/format';

const BENEFITS = [
  { name: 'fullFare', icon: Banknote },
  { name: 'anyHour', icon: Clock },
  { name: 'noContract', icon: CalendarCheck },
] as const;

/** What the status means for driving, with the period's figures. Before any payment, the benefits. */
export function SubscriptionDetails({
  subscription: { status, currentPeriodEnd, usableUntil, lastPayment },
}: {
  subscription: Subscription;
}): ReactElement {
  const { t } = useTranslation();
  if (!currentPeriodEnd || !usableUntil) {
    return (
      <>
        <Banner tone="primary" icon={BadgeCheck} message={t('membership.subscription.welcome')} />
        <RowGroup>
          {BENEFITS.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`membership.subscription.benefits.${name}.title`)}
              subtitle={t(`membership.subscription.benefits.${name}.description`)}
            />
          ))}
        </RowGroup>
      </>
    );
  }
  return (
    <>
      {(status === 'past_due' || status === 'cancelled') && (
        <Banner message={formatDrivingDeadline(usableUntil)} />
      )}
      {status === 'expired' && (
        <Banner tone="danger" message={t('membership.subscription.expiredNotice')} />
      )}
      <RowGroup>
        <PeriodEndRow status={status} periodEnd={currentPeriodEnd} />
        {lastPayment && [
          <DetailRow
            key="paidAt"
            label={t('membership.subscription.lastPayment')}
            value={formatShortDate(lastPayment.paidAt)}
          />,
          <DetailRow
            key="totalMxn"
            label={t('membership.subscription.earnedSince')}
            value={formatPesos(lastPayment.earnedSince.totalMxn)}
          />,
          <DetailRow
            key="tripCount"
            label={t('earnings.trips')}
            value={String(lastPayment.earnedSince.tripCount)}
          />,
        ]}
      </RowGroup>
    </>
  );
}
