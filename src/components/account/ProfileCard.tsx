import { useNavigation } from '@react-navigation/native';
import { Pencil, Star } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Account } from '../../api/types';
import { formatPhone, getGenderContext, joinParts } from '../../utils/format';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

export function ProfileCard({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ratingAverage, ratingCount, gender } = account;
  const rating =
    ratingAverage === null
      ? t('trips.unrated', { context: getGenderContext(gender) })
      : joinParts(ratingAverage.toFixed(2), t('account.ratingCount', { count: ratingCount }));
  return (
    <Card className="flex-row items-center gap-3">
      <Avatar name={account.name} photoUrl={account.photoUrl} size={64} />
      <View className="flex-1 gap-0.5">
        <Text variant="button" numberOfLines={2}>
          {account.name}
        </Text>
        <Text variant="caption" color="foregroundMuted">
          {formatPhone(account.phone)}
        </Text>
        {account.role !== 'agent' && (
          <View className="flex-row gap-1">
            <View className="pt-0.5">
              <Icon icon={Star} size={14} color="accent" isFilled />
            </View>
            <Text variant="caption" color="foregroundMuted" className="shrink">
              {rating}
            </Text>
          </View>
        )}
      </View>
      <IconButton
        icon={Pencil}
        label={t('account.editProfile')}
        onPress={() => navigation.navigate('EditProfile')}
      />
    </Card>
  );
}
