import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useEarnings } from '../../hooks/useEarnings';
import { formatPesos } from '../../utils/format';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

function FigureTile({ label, value }: { label: string; value?: string }): ReactElement {
  return (
    <Card className="flex-1 gap-1">
      <Text variant="label">{label}</Text>
      <Text
        variant="figureLarge"
        color={value ? 'foreground' : 'foregroundMuted'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value ?? '–'}
      </Text>
    </Card>
  );
}

export function TodayEarnings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: today } = useEarnings({ period: 'day' });
  const total = today && formatPesos(today.totalMxn);
  return (
    <Pressable
      role="button"
      aria-label={
        today ? t('earnings.todaySummary', { total, count: today.tripCount }) : t('earnings.title')
      }
      className="flex-row gap-3 active:opacity-70"
      onPress={() => navigation.navigate('Tabs', { screen: 'Earnings' })}
    >
      <FigureTile label={t('common.today')} value={total} />
      <FigureTile label={t('earnings.trips')} value={today?.tripCount.toString()} />
    </Pressable>
  );
}
