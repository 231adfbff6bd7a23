import * as Haptics from 'expo-haptics';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { RULES } from '../../api/generated/rules';
import type { Offer } from '../../api/types';
import { Text } from '../../components/ui/Text';
import { useServerNow } from '../../hooks/useServerNow';
import { closeOffer } from '../../store/offer';
import { useColors } from '../../themes/theme';

const SIZE = 82;
const RADIUS = 37;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const URGENT_SECONDS = 5;

/** Counts down to the server's expiry, ticks through the last seconds, and closes the offer at zero. */
export function OfferCountdown({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const remainingSeconds = Math.max(0, (Date.parse(offer.expiresAt) - useServerNow(100)) / 1000);
  const seconds = Math.min(RULES.offerTimeoutSeconds, Math.ceil(remainingSeconds));

  useEffect(() => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning), []);
  useEffect(() => {
    if (seconds === 0) closeOffer(offer.id);
    else if (seconds <= URGENT_SECONDS) {
      void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
    }
  }, [seconds, offer.id]);

  return (
    <View
      accessible
      role="timer"
      aria-label={t('driver.offer.secondsLeft', { seconds })}
      className="items-center justify-center"
      style={{ width: SIZE, height: SIZE }}
    >
      <Svg
        width={SIZE}
        height={SIZE}
        style={{ position: 'absolute', transform: [{ rotate: '-90deg' }] }}
      >
        <Circle
          cx={SIZE / 2}
          cy={SIZE / 2}
          r={RADIUS}
          fill="none"
          stroke={colors.surfaceMuted}
          strokeWidth={7}
        />
        <Circle
          cx={SIZE / 2}
          cy={SIZE / 2}
          r={RADIUS}
          fill="none"
          stroke={colors.accent}
          strokeWidth={7}
          strokeLinecap="round"
          strokeDasharray={CIRCUMFERENCE}
          strokeDashoffset={CIRCUMFERENCE * (1 - remainingSeconds / RULES.offerTimeoutSeconds)}
        />
      </Svg>
      <Text variant="figureLarge" allowFontScaling={false}>
        {seconds}
      </Text>
    </View>
  );
}
