import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshConsole } from '../../components/support/queries';
import { TripDetails } from '../../components/support/TripDetails';
import { Screen } from '../../components/ui/Screen';
import type { ScreenProps } from '../../navigation/types';

export function TripScreen({ route }: ScreenProps<'SupportTrip'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('support.trips.title')} onRefresh={refreshConsole}>
      <TripDetails tripId={route.params.tripId} />
    </Screen>
  );
}
