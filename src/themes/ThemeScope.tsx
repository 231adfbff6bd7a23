import { vars } from 'nativewind';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { useColors } from './theme';

/** Defines the color variables behind class names such as `bg-surface`. A `Modal` needs its own. */
export function ThemeScope({ children }: PropsWithChildren): ReactElement {
  const colors = useColors();
  const variables = useMemo(() => vars(colors), [colors]);
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}
