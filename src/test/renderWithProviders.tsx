import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { FakeLocationService, useFakeLocationStore } from '../../dev/FakeLocationService';
import { FakeNotificationService } from '../../dev/FakeNotificationService';
import { FakePushService } from '../../dev/FakePushService';
import { FakeSubscriptionService } from '../../dev/FakeSubscriptionService';
import { FakeVoiceService } from '../../dev/FakeVoiceService';
import type { Account, Trip } from '../api/types';
import { AppProviders } from '../AppProviders';
import { plainMap } from '../components/map/PlainMap';
import { AccountNavigator } from '../navigation/AccountNavigator';
import type { AppServices } from '../services/AppServices';
import { startSession } from '../store/session';
import { useTripStore } from '../store/trip';

interface RenderOptions {
  account?: Account;
  trip?: Trip;
  services?: Partial<AppServices>;
}

afterEach(() => useFakeLocationStore.setState(useFakeLocationStore.getInitialState()));

/** Mounts `element` in the app's real providers, and waits for its first requests to settle. */
export async function renderWithProviders(
  element,
  { account, trip, services }: RenderOptions = {},
) {
  if (account) startSession({ token: 'test-token', account });
  if (trip) useTripStore.setState({ trip });
  render(
    <AppProviders
      services={{
        location: FakeLocationService,
        map: plainMap,
        voice: FakeVoiceService,
        notifications: FakeNotificationService,
        push: FakePushService,
        subscription: FakeSubscriptionService,
        fileSharing: { shareFile: jest.fn(), deleteCachedFiles: jest.fn() },
        ...services,
      }}
    >
      {element}
    </AppProviders>,
  );
  await act(() => new Promise(setImmediate));
}

/** Mounts the app's real navigators, at the screen that `account` and `trip` lead to. */
export function renderApp(options: RenderOptions = {}) {
  return renderWithProviders(<AccountNavigator />, options);
}

/** Presses the last control with that name, which is the one in front, and waits for its action. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(controls.at(-1)));
}

/** A tab's role differs between iOS and Android, so it is found by its label. */
export async function pressTab(label: string) {
  const tab = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(tab));
}
