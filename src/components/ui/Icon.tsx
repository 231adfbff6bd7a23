import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColors, type ColorName } from '../../themes/theme';
import { TONES, type Tone } from './tones';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

export function Icon({
  icon: Glyph,
  size = 22,
  color = 'foreground',
  isFilled,
}: IconProps): ReactElement {
  const colorValue = useColors()[color];
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colorValue}
        fill={isFilled ? colorValue : 'none'}
        strokeWidth={1.9}
      />
    </View>
  );
}

export function IconTile({
  icon,
  tone = 'primary',
  size = 42,
}: {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}): ReactElement {
  const backgroundColor = useColors()[TONES[tone].fill];
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor }}
    >
      <Icon icon={icon} size={size * 0.48} color={TONES[tone].color} />
    </View>
  );
}
