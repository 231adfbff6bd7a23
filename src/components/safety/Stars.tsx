import { Star } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../ui/Icon';

const STAR_COUNTS = [1, 2, 3, 4, 5];

function StarIcon({ isFilled, size }: { isFilled: boolean; size: number }): ReactElement {
  return (
    <Icon
      icon={Star}
      size={size}
      color={isFilled ? 'accent' : 'foregroundMuted'}
      isFilled={isFilled}
    />
  );
}

export function Stars({ value }: { value: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('safety.rating.stars', { count: value })}
      className="flex-row gap-0.5"
    >
      {STAR_COUNTS.map((count) => (
        <StarIcon key={count} isFilled={count <= value} size={18} />
      ))}
    </View>
  );
}

interface StarInputProps {
  label: string;
  /** Zero until the person chooses. */
  value: number;
  onChange(value: number): void;
}

export function StarInput({ label, value, onChange }: StarInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={label} className="flex-row justify-center">
      {STAR_COUNTS.map((count) => (
        <Pressable
          key={count}
          role="radio"
          aria-label={t('safety.rating.stars', { count })}
          aria-checked={count === value}
          onPress={() => onChange(count)}
          className="h-14 w-14 items-center justify-center active:opacity-60"
        >
          <StarIcon isFilled={count <= value} size={44} />
        </Pressable>
      ))}
    </View>
  );
}
