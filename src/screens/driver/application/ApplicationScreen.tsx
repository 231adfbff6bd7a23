import { useNavigation } from '@react-navigation/native';
import { CircleUserRound } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/ui/Avatar';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { QueryContent } from '../../../components/ui/QueryContent';
import { ListRow } from '../../../components/ui/Rows';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { useAccount } from '../../../hooks/useAccount';
import { useApplicationStore } from '../../../store/application';
import { ApplicationIntro } from './ApplicationIntro';
import { ApplicationSummary } from './ApplicationSummary';
import { StatusCard } from './StatusCard';
import { UnsentChangesBanner } from './UnsentChangesBanner';
import { useApplication } from './useApplication';

/** The applicant's first screen, and an approved driver's way to change the vehicle. */
export function ApplicationScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The status comes from the account, which stays live even while the socket is down.
  const { driver, name, photoUrl } = useAccount();
  const query = useApplication();
  const hasTypedDraft = useApplicationStore((state) => Object.keys(state.draft).length > 0);
  const hasDraft = hasTypedDraft || Boolean(query.data?.draftDocuments.length);
  const action = driver?.applicationStatus ?? (hasDraft ? 'resume' : 'start');
  const isApproved = action === 'approved';

  return (
    <Screen
      variant={isApproved ? 'stack' : 'plain'}
      title={t(
        isApproved ? 'membership.application.approvedTitle' : 'membership.application.title',
      )}
      onRefresh={query.refetch}
      headerAction={
        !isApproved && (
          <IconButton
            icon={CircleUserRound}
            label={t('common.tabs.account')}
            onPress={() => navigation.navigate('Settings')}
          />
        )
      }
      footer={
        <Button
          label={t(`membership.application.actions.${action}`)}
          variant={action === 'submitted' ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('ApplicationVehicle')}
        />
      }
    >
      {driver ? (
        <>
          <StatusCard driver={driver} />
          {hasDraft && <UnsentChangesBanner />}
          <Text variant="label">{t('membership.application.submittedItems')}</Text>
          <QueryContent query={query} skeletonHeights={[320]}>
            {({ submission, documents }) =>
              submission && (
                <ApplicationSummary
                  details={submission.details}
                  documents={documents}
                  photoLabel={t('membership.application.photoSent')}
                  onEdit={(step) => navigation.navigate(step)}
                />
              )
            }
          </QueryContent>
          <RowGroup>
            <ListRow
              leading={<Avatar name={name} photoUrl={photoUrl} size={42} />}
              title={t('membership.application.profile')}
              subtitle={name}
              onPress={() => navigation.navigate('EditProfile')}
            />
          </RowGroup>
        </>
      ) : (
        <ApplicationIntro />
      )}
    </Screen>
  );
}
