import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors } from '../../themes/theme';

const STREET_OFFSETS = Array.from(
  { length: 34 },
  (_, index) => index * 22 - 170 + ((index * 7) % 5) * 2,
);
const STREETS = STREET_OFFSETS.map((offset) => `M${offset} -170V700M-170 ${offset}H600`).join('');
const AVENUES = 'M-170 330H600M-170 118H600M150 -170V700M324 -170V700M-60 420L460 -20';

/** Fills its parent as a background. */
export function StreetGrid(): ReactElement {
  const { onBrand } = useColors();
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 390 500" preserveAspectRatio="xMidYMid slice">
        <G transform="rotate(-11 195 250)">
          <Path d={STREETS} stroke={onBrand} strokeOpacity={0.07} strokeWidth={1.5} fill="none" />
          <Path d={AVENUES} stroke={onBrand} strokeOpacity={0.07} strokeWidth={7} fill="none" />
        </G>
      </Svg>
    </View>
  );
}

/** A ride under way, scaled to the height that the sign-in sheet leaves. */
export function RideIllustration(): ReactElement {
  const { accent, brand, onBrand } = useColors();
  return (
    <View aria-hidden className="mb-7 flex-1">
      <Svg width="100%" height="100%" viewBox="24 145 342 280" style={{ position: 'absolute' }}>
        <G transform="rotate(-11 195 250)">
          <Path
            d="M78 368H150V262H300V206"
            stroke={accent}
            strokeWidth={5}
            strokeLinecap="round"
            strokeLinejoin="round"
            fill="none"
          />
          <Circle cx={78} cy={368} r={7} fill={brand} stroke={accent} strokeWidth={4} />
          <Rect x={292} y={196} width={16} height={16} rx={4} fill={onBrand} />
          <Rect
            x={196}
            y={252}
            width={38}
            height={20}
            rx={8}
            fill={onBrand}
            stroke={brand}
            strokeWidth={2}
          />
          <Rect x={219} y={256} width={7} height={12} rx={2.5} fill={accent} />
          <Rect x={202} y={256.5} width={4} height={11} rx={2} fill={brand} opacity={0.5} />
        </G>
      </Svg>
    </View>
  );
}
