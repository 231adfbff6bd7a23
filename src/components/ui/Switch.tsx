import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useColors } from '../../themes/theme';
import { usePressAction, type ActionProps } from './Button';

const THUMB_TRAVEL = 24;

interface SwitchProps extends Omit<ActionProps, 'onPress'> {
  value: boolean;
  onChange(value: boolean): unknown;
  color?: 'primary' | 'womenOnly';
}

export function Switch({
  value,
  onChange,
  color = 'primary',
  ...action
}: SwitchProps): ReactElement {
  const colors = useColors();
  const { isRunning, isDisabled, pressableProps } = usePressAction({
    ...action,
    onPress: () => onChange(!value),
  });
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  return (
    <Pressable
      {...pressableProps}
      role="switch"
      aria-checked={value}
      className={`min-h-11 justify-center active:opacity-75 ${isDisabled ? 'opacity-40' : ''}`}
    >
      <View
        className="h-9 w-[60px] rounded-full p-1"
        style={{ backgroundColor: value ? colors[color] : `${colors.foregroundMuted}99` }}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-7 w-7 items-center justify-center rounded-full bg-onBrand">
            {isRunning && <ActivityIndicator aria-hidden color={colors.brand} />}
          </View>
        </Animated.View>
      </View>
    </Pressable>
  );
}
