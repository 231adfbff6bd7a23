import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TripStatus } from '../../../api/types';
import { Text } from '../../../components/ui/Text';

const STEPS = ['accepted', 'arrived', 'in_progress', 'completed'] as const;

export function StepIndicator({ status }: { status: TripStatus }): ReactElement {
  const { t } = useTranslation();
  const currentIndex = STEPS.findIndex((step) => step === status);
  return (
    <View className="flex-row gap-1.5">
      {STEPS.map((step, index) => (
        <View key={step} className="flex-1 gap-1.5">
          <View
            className={`h-1.5 rounded-full ${index <= currentIndex ? 'bg-primary' : 'bg-surfaceMuted'}`}
          />
          <Text
            variant="small"
            color={index === currentIndex ? 'primary' : 'foregroundMuted'}
            numberOfLines={1}
          >
            {t(`driver.steps.${step}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
