import { screen } from '@testing-library/react-native';
import { RULES } from '../../api/generated/rules';
import { usePositionStore } from '../../store/trip';
import { stubRoute } from '../../../test/fakeApi';
import { buildPassenger, buildTrip, getTimestamp, PICKUP_LOCATION } from '../../../test/fixtures';
import { pressControl, renderWithProviders } from '../../../test/renderWithProviders';
import { buildReport } from '../../../test/reports';
import { StuckTripBanner } from './StuckTripBanner';

function renderAfterSilence(silentSeconds) {
  usePositionStore.setState({
    position: { location: PICKUP_LOCATION, recordedAt: getTimestamp(-silentSeconds) },
  });
  return renderWithProviders(<StuckTripBanner trip={buildTrip()} />, { account: buildPassenger() });
}

test('shows nothing before stuckTripSeconds without a ping', async () => {
  await renderAfterSilence(RULES.stuckTripSeconds - 60);

  expect(screen.queryByText('Ask to close')).toBeNull();
});

test('asks support to close the trip after stuckTripSeconds', async () => {
  stubRoute('POST /trips/trip-1/stuck-report', buildReport({ source: 'stuck_trip' }));
  await renderAfterSilence(RULES.stuckTripSeconds);

  await pressControl('Ask to close');

  expect(await screen.findByText('We asked support to close this trip.')).toBeOnTheScreen();
});
