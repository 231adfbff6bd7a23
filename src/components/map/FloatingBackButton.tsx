import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BackButton } from '../ui/Screen';

export function FloatingBackButton(): ReactElement {
  return (
    <View className="self-start">
      <BackButton variant="floating" />
    </View>
  );
}
