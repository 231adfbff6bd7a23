import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { dismissTrip, useTripStore } from '../../store/trip';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { RatingFields, useRatingForm } from './RatingFields';

interface RateTripLayoutProps extends PropsWithChildren {
  tripId: string;
  question: string;
}

/** The last screen of a completed trip: `children`, then the rating. Rating or skipping leaves it. */
export function RateTripLayout({ tripId, question, children }: RateTripLayoutProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role, status } = useAccount();
  // The comment field is low on the screen, so `children` yield their space to it while typing.
  const isKeyboardVisible = useIsKeyboardVisible();
  const isLarge = role === 'driver';
  const canRate = status === 'active';

  /** A newer trip may have replaced this one while the rating was being sent. */
  function dismissRatedTrip(): void {
    if (useTripStore.getState().trip?.id === tripId) dismissTrip();
  }

  const form = useRatingForm(tripId, dismissRatedTrip);
  return (
    <Screen
      variant="tab"
      footer={
        canRate ? (
          <>
            <Button {...form.submitAction} isLarge={isLarge} />
            <Button label={t('safety.rating.skip')} variant="mutedLink" onPress={dismissTrip} />
          </>
        ) : (
          <Button label={t('common.done')} isLarge={isLarge} onPress={dismissTrip} />
        )
      }
    >
      {!isKeyboardVisible && children}
      {canRate && (
        <>
          <Text variant="heading" className="-mb-2 pt-1 text-center">
            {question}
          </Text>
          <RatingFields label={question} form={form} />
        </>
      )}
      <Button
        label={t('safety.report.title')}
        variant="link"
        onPress={() => navigation.navigate('Report', { tripId })}
      />
    </Screen>
  );
}
