import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors, type ColorName } from '../../themes/theme';
import { Text } from './Text';

export function Logo({ color = 'foreground' }: { color?: ColorName }): ReactElement {
  return (
    <View accessible role="img" aria-label="Parejo" className="flex-row items-center gap-2">
      <Svg width={28} height={20} viewBox="0 0 28 20">
        <Path
          d="M7 2h19q-.6 6-5 6H2q.6-6 5-6Zm0 10h19q-.6 6-5 6H2q.6-6 5-6Z"
          fill={useColors().accent}
          stroke={useColors().accent}
          strokeLinejoin="round"
        />
      </Svg>
      <Text variant="title" role="none" color={color} allowFontScaling={false}>
        parejo
      </Text>
    </View>
  );
}
