import { Star } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { getGenderContext, joinParts } from '../../utils/format';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function Plate({ plate }: { plate: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="rounded-lg border-2 border-foreground px-2.5 py-1">
      <Text
        variant="figure"
        aria-label={t('trips.plate', { plate })}
        maxFontSizeMultiplier={1.2}
        style={{ fontSize: 18, lineHeight: 24 }}
      >
        {plate}
      </Text>
    </View>
  );
}

interface PersonRowProps {
  person: Schemas['Counterpart'];
  /** Follows the rating. */
  detail?: string | null;
  trailing?: ReactNode;
}

export function PersonRow({ person, detail, trailing }: PersonRowProps): ReactElement {
  const { t } = useTranslation();
  const rating =
    person.ratingAverage?.toFixed(2) ??
    t('trips.unrated', { context: getGenderContext(person.gender) });
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={person.firstName} photoUrl={person.photoUrl} />
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={1}>
          {person.firstName ?? t('trips.deletedPerson')}
        </Text>
        <View className="flex-row gap-1">
          <View className="pt-0.5">
            <Icon icon={Star} size={14} color="accent" isFilled />
          </View>
          <Text variant="caption" color="foregroundMuted" className="shrink">
            {joinParts(rating, detail)}
          </Text>
        </View>
      </View>
      {trailing}
    </View>
  );
}
