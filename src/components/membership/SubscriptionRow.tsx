import { useNavigation } from '@react-navigation/native';
import i18next from 'i18next';
import { BadgeAlert, BadgeCheck } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Subscription } from '../../api/subscriptions';
import {
  allowsDriving,
  useSubscription,
  useSubscriptionLanding,
} from '../../hooks/useSubscription';
import { formatDayAndMonth } from '../../utils/dates';
import { ListRow } from '../ui/Rows';
import { formatDrivingDeadline, SUBSCRIPTION_TONES } from './subscriptionText';

function describeNextStep({ status, currentPeriodEnd, usableUntil }: Subscription): string {
  if (!allowsDriving(status) || !currentPeriodEnd || !usableUntil) {
    return i18next.t('membership.subscription.subscribeToDrive');
  }
  return status === 'active'
    ? i18next.t('membership.subscription.nextPayment', {
        date: formatDayAndMonth(currentPeriodEnd),
      })
    : formatDrivingDeadline(usableUntil);
}

export function SubscriptionRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: subscription, isError } = useSubscription();
  useSubscriptionLanding(subscription?.status);
  const openSubscription = (): void => navigation.navigate('Subscription');

  if (!subscription) {
    return (
      <ListRow
        icon={isError ? BadgeAlert : BadgeCheck}
        tone="neutral"
        title={t('membership.subscription.title')}
        subtitle={t(isError ? 'common.loadFailed' : 'common.loading')}
        onPress={openSubscription}
      />
    );
  }
  const { status } = subscription;
  return (
    <ListRow
      icon={status === 'active' ? BadgeCheck : BadgeAlert}
      tone={SUBSCRIPTION_TONES[status]}
      title={t(`membership.subscription.rowTitles.${status}`)}
      subtitle={describeNextStep(subscription)}
      onPress={openSubscription}
    />
  );
}
