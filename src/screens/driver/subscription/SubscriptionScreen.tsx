import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui/Banner';
import { QueryContent } from '../../../components/ui/QueryContent';
import { Screen } from '../../../components/ui/Screen';
import { useSubscription } from '../../../hooks/useSubscription';
import { useIsConnected } from '../../../store/connection';
import { PlanCard } from './PlanCard';
import { SubscriptionActions } from './SubscriptionActions';
import { SubscriptionDetails } from './SubscriptionDetails';

export function SubscriptionScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useSubscription();
  const isConnected = useIsConnected();
  const { data } = query;
  return (
    <Screen
      title={t('membership.subscription.title')}
      onRefresh={query.refetch}
      footer={data && <SubscriptionActions key={data.usableUntil} subscription={data} />}
    >
      {query.isRefetchError && isConnected && (
        <Banner
          message={t('membership.subscription.stale')}
          action={{ label: t('common.retry'), onPress: query.refetch }}
        />
      )}
      <QueryContent query={query} skeletonHeights={[200, 56, 150]}>
        {(subscription) => (
          <>
            <PlanCard subscription={subscription} />
            <SubscriptionDetails subscription={subscription} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
