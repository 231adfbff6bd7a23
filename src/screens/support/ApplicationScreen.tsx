import { BadgeCheck, CircleX } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Person } from '../../api/support';
import { ApplicationDecision } from '../../components/support/ApplicationDecision';
import { DocumentGrid } from '../../components/support/DocumentGrid';
import { PersonCard } from '../../components/support/PersonCard';
import { usePerson, usePolling } from '../../components/support/queries';
import { Section } from '../../components/support/Section';
import { Banner } from '../../components/ui/Banner';
import { RowGroup } from '../../components/ui/Card';
import { QueryContent } from '../../components/ui/QueryContent';
import { DetailRow } from '../../components/ui/Rows';
import { Screen } from '../../components/ui/Screen';
import type { ScreenProps } from '../../navigation/types';
import { formatShortDate } from '../../utils/dates';
import { formatVehicle, joinParts } from '../../utils/format';

function DecisionBanner({ person }: { person: Person }): ReactElement | null {
  const { t } = useTranslation();
  const status = person.driver?.applicationStatus ?? 'submitted';
  if (status === 'submitted') return null;
  return (
    <Banner
      tone={status === 'approved' ? 'primary' : 'danger'}
      icon={status === 'approved' ? BadgeCheck : CircleX}
      message={joinParts(
        t(`support.applications.statuses.${status}`),
        person.application?.rejectReason,
      )}
    />
  );
}

function ApplicationDetails({ person }: { person: Person }): ReactElement | null {
  const { t } = useTranslation();
  const { driver, application, gender } = person;
  if (!driver || !application) return null;
  return (
    <RowGroup>
      {gender && (
        <DetailRow label={t('support.people.gender')} value={t(`common.genders.${gender}`)} />
      )}
      <DetailRow label={t('support.applications.licenceNo')} value={application.licenceNo} />
      <DetailRow label={t('support.applications.vehicle')} value={formatVehicle(driver.vehicle)} />
      <DetailRow label={t('support.applications.plate')} value={driver.vehicle.plate} />
      <DetailRow
        label={t('support.applications.submittedAt')}
        value={formatShortDate(driver.submittedAt)}
      />
    </RowGroup>
  );
}

export function ApplicationScreen({
  route,
  navigation,
}: ScreenProps<'SupportApplication'>): ReactElement {
  const { t } = useTranslation();
  const { personId } = route.params;
  const query = usePerson(personId);
  const applicant = query.data;
  // A cached copy may be outdated, so the review starts at the first revision fetched for this screen.
  const isUnderReview =
    query.isFetchedAfterMount && applicant?.driver?.applicationStatus === 'submitted';
  usePolling('person', isUnderReview);
  return (
    <Screen
      title={t('support.applications.title')}
      onRefresh={query.refetch}
      footer={
        isUnderReview &&
        applicant.application && (
          <ApplicationDecision
            person={applicant}
            currentRevision={applicant.application.revision}
            onDecided={() => navigation.isFocused() && navigation.goBack()}
          />
        )
      }
    >
      <QueryContent query={query} skeletonHeights={[96, 250, 160]}>
        {(person) => (
          <>
            <DecisionBanner person={person} />
            <PersonCard
              person={person}
              onPress={() => navigation.push('SupportPerson', { personId })}
            />
            <ApplicationDetails person={person} />
            <Section title={t('support.applications.documents')}>
              <DocumentGrid person={person} />
            </Section>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
