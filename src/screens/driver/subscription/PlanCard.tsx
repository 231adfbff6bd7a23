import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Subscription } from '../../../api/subscriptions';
import { SUBSCRIPTION_TONES } from '../../../components/membership/subscriptionText';
import { Badge } from '../../../components/ui/Badge';
import { Logo } from '../../../components/ui/Logo';
import { Text } from '../../../components/ui/Text';
import { useColors } from '../../../themes/theme';
import { formatPesos } from '../../../utils/format';

export function PlanCard({ subscription }: { subscription: Subscription }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { status, priceMxn } = subscription;
  return (
    <View className="gap-3 overflow-hidden rounded-card bg-brand p-5">
      <LinearGradient
        colors={[colors.brand, colors.brandDeep]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="flex-row items-center justify-between gap-3">
        <Logo color="onBrand" />
        <View className="shrink">
          <Badge
            tone={SUBSCRIPTION_TONES[status]}
            label={t(`membership.subscription.statuses.${status}`)}
          />
        </View>
      </View>
      <View accessible className="flex-row flex-wrap items-baseline gap-x-1.5">
        <Text variant="display" color="onBrand">
          {formatPesos(priceMxn)}
        </Text>
        <Text color="onBrand">{t('membership.subscription.perMonth')}</Text>
      </View>
      <Text color="onBrand">
        {t(priceMxn === 0 ? 'membership.subscription.freePitch' : 'membership.subscription.pitch')}
      </Text>
    </View>
  );
}
