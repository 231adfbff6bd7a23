import { useNavigation } from '@react-navigation/native';
import { IdCard } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listApplications } from '../../api/support';
import { Age } from '../../components/support/Age';
import { PersonCard } from '../../components/support/PersonCard';
import { TabScreen } from '../../components/support/TabScreen';
import { PagedList } from '../../components/ui/PagedList';
import { EmptyState } from '../../components/ui/States';
import { formatVehicle, joinParts } from '../../utils/format';

export function ApplicationsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TabScreen title={t('support.tabs.applications')} isScrollable={false}>
      <PagedList
        queryKey={['support', 'applications']}
        fetchPage={listApplications}
        renderItem={(person) => (
          <PersonCard
            person={person}
            detail={joinParts(
              person.driver && formatVehicle(person.driver.vehicle),
              person.driver?.vehicle.plate,
            )}
            status={person.driver && <Age time={person.driver.submittedAt} />}
            onPress={() => navigation.navigate('SupportApplication', { personId: person.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon={IdCard}
            title={t('support.applications.emptyTitle')}
            message={t('support.applications.emptyMessage')}
          />
        }
      />
    </TabScreen>
  );
}
