import { CarFront } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RULES } from '../../api/generated/rules';
import { listOnlineDrivers } from '../../api/support';
import { PersonCard } from '../../components/support/PersonCard';
import { usePolling } from '../../components/support/queries';
import { Badge } from '../../components/ui/Badge';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { EmptyState } from '../../components/ui/States';
import { useServerNow } from '../../hooks/useServerNow';
import type { ScreenProps } from '../../navigation/types';

const REFRESH_INTERVAL_MS = 10_000;

export function OnlineDriversScreen({
  navigation,
}: ScreenProps<'SupportOnlineDrivers'>): ReactElement {
  const { t } = useTranslation();
  const staleBefore = useServerNow(REFRESH_INTERVAL_MS) - RULES.locationDelaySeconds * 1000;
  usePolling('onlineDrivers');
  return (
    <Screen title={t('support.operations.onlineDrivers')} isScrollable={false}>
      <PagedList
        queryKey={['support', 'onlineDrivers']}
        fetchPage={listOnlineDrivers}
        renderItem={(person) => {
          const lastSeenAt = person.driver?.lastSeenAt;
          const isSilent = !lastSeenAt || Date.parse(lastSeenAt) <= staleBefore;
          return (
            <PersonCard
              person={person}
              status={isSilent && <Badge tone="warning" label={t('support.people.silent')} />}
              onPress={() => navigation.navigate('SupportPerson', { personId: person.id })}
            />
          );
        }}
        emptyState={
          <EmptyState
            icon={CarFront}
            title={t('support.operations.noDriversTitle')}
            message={t('support.operations.noDriversMessage')}
          />
        }
      />
    </Screen>
  );
}
