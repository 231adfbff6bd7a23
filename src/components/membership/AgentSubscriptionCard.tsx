import { useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { Banknote } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  getDriverSubscription,
  recordSubscriptionPayment,
  type Subscription,
} from '../../api/subscriptions';
import { showToast } from '../../hooks/useAsyncAction';
import { formatShortDate } from '../../utils/dates';
import { formatPesos } from '../../utils/format';
import { Badge } from '../ui/Badge';
import { RowGroup } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { QueryContent } from '../ui/QueryContent';
import { DetailRow, ListRow } from '../ui/Rows';
import { Text } from '../ui/Text';
import { PeriodEndRow } from './PeriodEndRow';
import { SUBSCRIPTION_TONES } from './subscriptionText';

function getQueryKey(driverId: string): string[] {
  return ['support', 'subscription', driverId];
}

function RecordPaymentSheet({
  driverId,
  subscription,
  onClose,
}: {
  driverId: string;
  subscription: Subscription;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  // One key for as long as the sheet is open, so that a retry cannot add a second month.
  const [requestKey] = useState(randomUUID);

  async function recordPayment(): Promise<void> {
    const paidSubscription = await recordSubscriptionPayment(driverId, { requestKey });
    queryClient.setQueryData(getQueryKey(driverId), paidSubscription);
    showToast(t('membership.agent.recorded'));
  }

  return (
    <ConfirmSheet
      title={t('membership.agent.confirmTitle')}
      message={t('membership.agent.confirmMessage', {
        amount: formatPesos(subscription.priceMxn),
        reference: subscription.paymentReference,
      })}
      confirmLabel={t('membership.agent.confirm')}
      isDestructive={false}
      onConfirm={recordPayment}
      onClose={onClose}
    />
  );
}

export function AgentSubscriptionCard({ driverId }: { driverId: string }): ReactElement {
  const { t } = useTranslation();
  const [isRecording, setIsRecording] = useState(false);
  const query = useQuery({
    queryKey: getQueryKey(driverId),
    queryFn: () => getDriverSubscription(driverId),
  });
  return (
    <QueryContent query={query} skeletonHeights={[200]}>
      {(subscription) => {
        const { status, currentPeriodEnd, paymentReference, lastPayment } = subscription;
        return (
          <>
            <RowGroup>
              <View className="flex-row items-center justify-between gap-3 py-3">
                <Text variant="bodyStrong">{t('membership.subscription.title')}</Text>
                <Badge
                  tone={SUBSCRIPTION_TONES[status]}
                  label={t(`membership.subscription.statuses.${status}`)}
                />
              </View>
              <DetailRow label={t('membership.payment.reference')} value={paymentReference} />
              {currentPeriodEnd && <PeriodEndRow status={status} periodEnd={currentPeriodEnd} />}
              {lastPayment && (
                <DetailRow
                  label={t('membership.subscription.lastPayment')}
                  value={formatShortDate(lastPayment.paidAt)}
                />
              )}
              <ListRow
                icon={Banknote}
                title={t('membership.agent.record')}
                requiresConnection
                onPress={() => setIsRecording(true)}
              />
            </RowGroup>
            {isRecording && (
              <RecordPaymentSheet
                driverId={driverId}
                subscription={subscription}
                onClose={() => setIsRecording(false)}
              />
            )}
          </>
        );
      }}
    </QueryContent>
  );
}
