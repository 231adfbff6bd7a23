import { useNavigation } from '@react-navigation/native';
import { History, IdCard, ShieldBan, UserRound, UserRoundX } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Person } from '../../api/support';
import { formatShortDate } from '../../utils/dates';
import { formatPhone, getGenderContext, joinParts } from '../../utils/format';
import { AgentSubscriptionCard } from '../membership/AgentSubscriptionCard';
import { Avatar } from '../ui/Avatar';
import { Banner } from '../ui/Banner';
import { RowGroup } from '../ui/Card';
import { DetailRow, ListRow } from '../ui/Rows';
import { Text } from '../ui/Text';
import { GenderSheet } from './GenderSheet';
import { getPersonName, getRoleLabel } from './labels';
import { PhoneButton } from './PhoneButton';
import { SuspensionButton } from './SuspensionButton';

function ProfileHeading({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={person.name} photoUrl={person.photoUrl} size={64} />
      <View className="flex-1">
        <Text variant="heading">{getPersonName(person)}</Text>
        <Text color="foregroundMuted">
          {joinParts(
            person.role && getRoleLabel(person.role, person.gender),
            person.driver?.online && t('support.people.online'),
          )}
        </Text>
      </View>
      <PhoneButton person={person} />
    </View>
  );
}

/** Everything on a person's page above their audit log. */
export function PersonProfile({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isChangingGender, setIsChangingGender] = useState(false);
  const { id: personId, driver, gender, ratingAverage } = person;
  const isDeleted = person.status === 'deleted';
  const takesTrips = person.role === 'passenger' || person.role === 'driver';
  return (
    <View className="gap-stack">
      <ProfileHeading person={person} />
      {person.suspensionReason !== null && (
        <Banner
          tone="danger"
          icon={ShieldBan}
          message={t('support.people.suspendedBecause', { reason: person.suspensionReason })}
        />
      )}
      {isDeleted && (
        <Banner tone="neutral" icon={UserRoundX} message={t('support.people.deleted')} />
      )}
      <RowGroup>
        {person.phone !== null && (
          <DetailRow label={t('support.people.phone')} value={formatPhone(person.phone)} />
        )}
        {takesTrips && !isDeleted && (
          <DetailRow
            label={t('support.people.rating')}
            value={
              ratingAverage === null
                ? t('trips.unrated', { context: getGenderContext(gender) })
                : `${ratingAverage.toFixed(2)} (${person.ratingCount})`
            }
          />
        )}
        <DetailRow
          label={t('support.people.createdAt')}
          value={formatShortDate(person.createdAt)}
        />
      </RowGroup>
      {takesTrips && (
        <RowGroup>
          <ListRow
            icon={History}
            title={t('support.people.trips')}
            onPress={() => navigation.navigate('SupportPersonTrips', { personId })}
          />
          {(driver !== null || person.documents.length > 0) && (
            <ListRow
              icon={IdCard}
              title={t('support.people.application')}
              subtitle={
                driver &&
                joinParts(
                  t(`support.applications.statuses.${driver.applicationStatus}`),
                  driver.vehicle.plate,
                )
              }
              onPress={() => navigation.navigate('SupportApplication', { personId })}
            />
          )}
          {!isDeleted && (
            <ListRow
              icon={UserRound}
              title={t('support.people.gender')}
              subtitle={gender && t(`common.genders.${gender}`)}
              requiresConnection
              onPress={() => setIsChangingGender(true)}
            />
          )}
        </RowGroup>
      )}
      {driver && <AgentSubscriptionCard driverId={personId} />}
      <SuspensionButton person={person} />
      {isChangingGender && (
        <GenderSheet person={person} onClose={() => setIsChangingGender(false)} />
      )}
    </View>
  );
}
