import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { PersonSummary } from '../../api/support';
import type { RootParams } from '../../navigation/types';
import { Badge } from '../ui/Badge';
import { RowGroup } from '../ui/Card';
import { PersonIdentity } from './PersonCard';
import { PhoneButton } from './PhoneButton';
import { SuspensionButton } from './SuspensionButton';

/** One of a trip's two people, with the ways to open, phone and suspend them. */
export function TripParty({
  person,
  isReporter,
}: {
  person: PersonSummary;
  isReporter: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<RootParams>>();
  return (
    <RowGroup>
      <View className="flex-row items-center gap-2 py-3">
        <Pressable
          role="button"
          className="flex-1 flex-row active:opacity-70"
          onPress={() => navigation.push('SupportPerson', { personId: person.id })}
        >
          <PersonIdentity
            person={person}
            status={isReporter && <Badge tone="neutral" label={t('support.reports.reporter')} />}
          />
        </Pressable>
        <PhoneButton person={person} />
      </View>
      <SuspensionButton person={person} />
    </RowGroup>
  );
}
