import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const VARIANTS = {
  answer: { className: 'bg-primary', color: 'onPrimary' },
  hangUp: { className: 'bg-danger', color: 'onDanger' },
  on: { className: 'bg-foreground', color: 'background' },
  off: { className: 'bg-surfaceMuted', color: 'foreground' },
} as const;

interface CallControlProps {
  icon: LucideIcon;
  label: string;
  /** `on` and `off` are the two states of a switch. */
  variant: keyof typeof VARIANTS;
  onPress(): void;
}

export function CallControl({ icon, label, variant, onPress }: CallControlProps): ReactElement {
  const { className, color } = VARIANTS[variant];
  const isSwitch = variant === 'on' || variant === 'off';
  return (
    <Pressable
      role={isSwitch ? 'switch' : 'button'}
      aria-label={label}
      aria-checked={isSwitch ? variant === 'on' : undefined}
      className="flex-1 items-center gap-2 active:opacity-60"
      onPress={onPress}
    >
      <View className={`h-[72px] w-[72px] items-center justify-center rounded-full ${className}`}>
        <Icon icon={icon} size={30} color={color} />
      </View>
      <Text variant="captionStrong" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Pressable>
  );
}
