import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { usePressAction, type ActionProps } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface ChipProps extends ActionProps {
  icon?: LucideIcon;
  /** Set it, true or false, on a chip that is one of several choices. */
  isSelected?: boolean;
}

export function Chip({ icon, isSelected, ...action }: ChipProps): ReactElement {
  const { isDisabled, pressableProps } = usePressAction(action);
  const color = isSelected ? 'primary' : 'foreground';
  return (
    <Pressable
      {...pressableProps}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      className={`min-h-11 max-w-full flex-row items-center gap-2 rounded-full border px-4 active:opacity-60 ${isSelected ? 'border-primary bg-primaryMuted' : 'border-border bg-surface'} ${isDisabled ? 'opacity-40' : ''}`}
    >
      {icon && <Icon icon={icon} size={18} color={color} />}
      <Text variant="captionStrong" color={color} numberOfLines={1} className="shrink">
        {action.label}
      </Text>
    </Pressable>
  );
}
