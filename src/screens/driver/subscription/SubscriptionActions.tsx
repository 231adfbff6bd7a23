import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../../api/ApiError';
import type { Subscription } from '../../../api/subscriptions';
import { formatDrivingDeadline } from '../../../components/membership/subscriptionText';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet';
import { showToast } from '../../../hooks/useAsyncAction';
import { SUBSCRIPTION_QUERY_KEY } from '../../../hooks/useSubscription';
import { useServices } from '../../../services/AppServices';
import type { BillingOutcome } from '../../../services/SubscriptionService';
import { getErrorMessage } from '../../../utils/errorMessage';
import { PaymentSheet } from './PaymentSheet';

/** The screen's footer. Its state describes one billing period, so key it by that period. */
export function SubscriptionActions({
  subscription,
}: {
  subscription: Subscription;
}): ReactElement {
  const { t } = useTranslation();
  const service = useServices().subscription;
  const queryClient = useQueryClient();
  const [sheet, setSheet] = useState<'payment' | 'cancellation' | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const { status, currentPeriodEnd } = subscription;
  const isSubscribed = status === 'active' || status === 'past_due';

  async function runBillingAction(action: () => Promise<BillingOutcome>): Promise<void> {
    setFailure(null);
    try {
      const outcome = await action();
      if (outcome === 'awaiting_payment') setSheet('payment');
      else await queryClient.invalidateQueries({ queryKey: SUBSCRIPTION_QUERY_KEY });
    } catch (error) {
      setFailure(
        error instanceof ApiError ? getErrorMessage(error) : t('membership.subscription.failed'),
      );
    }
  }

  async function restorePayment(): Promise<BillingOutcome> {
    const restored = await service.restore();
    if (restored.status !== 'active') showToast(t('membership.subscription.noPayment'), 'error');
    return 'completed';
  }

  return (
    <>
      {failure && <Banner tone="danger" message={failure} />}
      {isSubscribed ? (
        <>
          <Button
            label={t('membership.subscription.manage')}
            requiresConnection
            onPress={() => runBillingAction(() => service.manageOrCancel('manage'))}
          />
          <Button
            label={t('membership.subscription.cancel')}
            variant="dangerLink"
            requiresConnection
            onPress={() => setSheet('cancellation')}
          />
        </>
      ) : (
        <>
          <Button
            label={t('membership.subscription.subscribe')}
            requiresConnection
            onPress={() => runBillingAction(() => service.subscribe())}
          />
          <Button
            label={t('membership.subscription.restore')}
            variant="link"
            requiresConnection
            onPress={() => runBillingAction(restorePayment)}
          />
        </>
      )}
      {sheet === 'payment' && (
        <PaymentSheet subscription={subscription} onClose={() => setSheet(null)} />
      )}
      {sheet === 'cancellation' && (
        <ConfirmSheet
          title={t('membership.subscription.cancelTitle')}
          message={
            status === 'active' && currentPeriodEnd
              ? formatDrivingDeadline(currentPeriodEnd)
              : t('membership.subscription.cancelInGrace')
          }
          confirmLabel={t('membership.subscription.cancelConfirm')}
          onConfirm={() => runBillingAction(() => service.manageOrCancel('cancel'))}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
