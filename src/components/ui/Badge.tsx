import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColors } from '../../themes/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

export function Badge({
  label,
  tone = 'primary',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}): ReactElement {
  const { color, fill } = TONES[tone];
  return (
    <View
      className="shrink flex-row items-center gap-1.5 self-start rounded-full px-2.5 py-1"
      style={{ backgroundColor: useColors()[fill] }}
    >
      {icon && <Icon icon={icon} size={14} color={color} />}
      <Text variant="small" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
