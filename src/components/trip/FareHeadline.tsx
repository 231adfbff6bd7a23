import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatPesos } from '../../utils/format';
import { Text } from '../ui/Text';

export function FareHeadline({
  caption,
  amountMxn,
}: {
  caption: string;
  amountMxn: number;
}): ReactElement {
  const amount = formatPesos(amountMxn);
  useAnnouncement(`${caption}: ${amount}`);
  return (
    <View className="items-center gap-1 pt-4">
      <Text role="heading" className="text-center">
        {caption}
      </Text>
      <Text variant="display" maxFontSizeMultiplier={1.2} style={{ fontSize: 56, lineHeight: 68 }}>
        {amount}
      </Text>
    </View>
  );
}
