import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { FLOATING_SHADOW, useColors } from '../../themes/theme';
import { joinParts } from '../../utils/format';
import { usePressAction, type ActionProps } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const FILL_CLASS_NAMES = {
  surface: 'border border-border bg-surface',
  floating: 'border border-border bg-surface',
  danger: 'bg-dangerMuted',
  plain: '',
};

interface IconButtonProps extends ActionProps {
  icon: LucideIcon;
  variant?: keyof typeof FILL_CLASS_NAMES;
  /** Shows `label` under the icon. Without it, only screen readers get the label. */
  showsLabel?: boolean;
  badgeCount?: number;
  /** What screen readers say for the badge. */
  badgeLabel?: string;
}

export function IconButton({
  icon,
  variant = 'surface',
  showsLabel,
  badgeCount = 0,
  badgeLabel,
  ...action
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const { isRunning, isDisabled, pressableProps } = usePressAction(action);
  const color = variant === 'danger' ? 'danger' : 'foreground';
  return (
    <Pressable
      {...pressableProps}
      aria-label={joinParts(action.label, badgeLabel)}
      className={`items-center gap-1.5 active:opacity-60 ${showsLabel ? 'flex-1' : ''} ${isDisabled ? 'opacity-40' : ''}`}
    >
      <View
        className={`h-12 w-12 items-center justify-center rounded-full ${FILL_CLASS_NAMES[variant]}`}
        style={variant === 'floating' && FLOATING_SHADOW}
      >
        {isRunning ? (
          <ActivityIndicator aria-hidden color={colors[color]} />
        ) : (
          <Icon icon={icon} color={color} />
        )}
        {badgeCount > 0 && (
          <View className="absolute -right-1 -top-1 min-h-5 min-w-5 items-center justify-center rounded-full bg-danger px-1">
            <Text variant="small" color="onDanger">
              {badgeCount}
            </Text>
          </View>
        )}
      </View>
      {showsLabel && (
        <Text variant="small" numberOfLines={1} adjustsFontSizeToFit>
          {action.label}
        </Text>
      )}
    </Pressable>
  );
}
