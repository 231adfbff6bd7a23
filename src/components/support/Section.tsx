import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../ui/Text';

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View className="gap-2.5">
      <Text variant="label" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}
