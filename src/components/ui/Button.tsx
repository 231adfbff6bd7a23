import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsConnected } from '../../store/connection';
import { useColors, type ColorName } from '../../themes/theme';
import { Icon } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  secondary: { className: 'bg-surfaceMuted', color: 'foreground' },
  danger: { className: 'bg-danger', color: 'onDanger' },
  link: { className: '', color: 'primary' },
  mutedLink: { className: '', color: 'foregroundMuted' },
  dangerLink: { className: '', color: 'danger' },
} satisfies Record<string, { className: string; color: ColorName }>;

export interface ActionProps {
  label: string;
  /** While a returned promise is pending the control shows progress; a rejection shows a toast. */
  onPress(): unknown;
  disabled?: boolean;
  /** Disables the control while the offline banner shows. */
  requiresConnection?: boolean;
}

interface PressState {
  isRunning: boolean;
  isDisabled: boolean;
  pressableProps: {
    role: 'button';
    'aria-label': string;
    'aria-busy': boolean;
    disabled: boolean;
    onPress(): void;
  };
}

export function usePressAction({
  label,
  onPress,
  disabled = false,
  requiresConnection = false,
}: ActionProps): PressState {
  const { run, isRunning } = useAsyncAction(onPress);
  const isConnected = useIsConnected();
  const isDisabled = disabled || (requiresConnection && !isConnected);
  return {
    isRunning,
    isDisabled,
    pressableProps: {
      role: 'button',
      'aria-label': label,
      'aria-busy': isRunning,
      disabled: isDisabled,
      onPress: () => void run(),
    },
  };
}

interface ButtonProps extends ActionProps {
  variant?: keyof typeof VARIANTS;
  /** For driving screens. */
  isLarge?: boolean;
  icon?: LucideIcon;
  className?: string;
}

export function Button({
  variant = 'primary',
  isLarge,
  icon,
  className = '',
  ...action
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { isRunning, isDisabled, pressableProps } = usePressAction(action);
  const { color, className: fillClassName } = VARIANTS[variant];
  const isLink = fillClassName === '';
  const heightClassName = isLink ? 'min-h-11' : isLarge ? 'min-h-16' : 'min-h-14';
  return (
    <Pressable
      {...pressableProps}
      className={`flex-row items-center justify-center gap-2 rounded-button px-4 py-2 active:opacity-75 ${heightClassName} ${fillClassName} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      {isRunning ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} size={20} color={color} />
      )}
      <Text
        variant={isLink ? 'bodyStrong' : isLarge ? 'buttonLarge' : 'button'}
        color={color}
        className="shrink text-center"
      >
        {action.label}
      </Text>
    </Pressable>
  );
}
