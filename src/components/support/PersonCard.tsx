import { ChevronRight } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { PersonSummary } from '../../api/support';
import { formatPhone, joinParts } from '../../utils/format';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { getPersonName, getRoleLabel } from './labels';

interface PersonIdentityProps {
  person: PersonSummary;
  /** Replaces the role, phone number and plate. */
  detail?: string;
  /** Shown under the detail. */
  status?: ReactNode;
}

export function PersonIdentity({ person, detail, status }: PersonIdentityProps): ReactElement {
  const { t } = useTranslation();
  const { role, gender, phone, driver } = person;
  return (
    <View className="flex-1 flex-row items-center gap-3">
      <Avatar name={person.name} photoUrl={person.photoUrl} size={48} />
      <View className="flex-1 gap-0.5">
        <Text variant="bodyStrong" numberOfLines={2}>
          {getPersonName(person)}
        </Text>
        <Text variant="caption" color="foregroundMuted">
          {detail ?? joinParts(role && getRoleLabel(role, gender), driver?.vehicle.plate)}
        </Text>
        {detail === undefined && phone !== null && (
          <Text variant="caption" color="foregroundMuted">
            {formatPhone(phone)}
          </Text>
        )}
        {(Boolean(status) || person.status === 'suspended') && (
          <View className="flex-row flex-wrap items-center gap-1.5 pt-1">
            {status}
            {person.status === 'suspended' && (
              <Badge tone="danger" label={t('support.people.suspended')} />
            )}
          </View>
        )}
      </View>
    </View>
  );
}

export function PersonCard({
  onPress,
  ...identity
}: PersonIdentityProps & { onPress(): void }): ReactElement {
  return (
    <Pressable role="button" onPress={onPress} className="active:opacity-70">
      <Card className="flex-row items-center gap-2">
        <PersonIdentity {...identity} />
        <Icon icon={ChevronRight} size={20} />
      </Card>
    </Pressable>
  );
}
