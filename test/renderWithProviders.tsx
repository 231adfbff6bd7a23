import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { FakeLocationService, useFakeLocationStore } from '../dev/FakeLocationService';
import { FakeNotificationService } from '../dev/FakeNotificationService';
import { FakePushService } from '../dev/FakePushService';
import { FakeSubscriptionService } from '../dev/FakeSubscriptionService';
import { FakeVoiceService } from '../dev/FakeVoiceService';
import type { Account, Trip } from '../src/api/types';
import { AppProviders } from '../src/AppProviders';
import { plainMap } from '../src/components/map/PlainMap';
import { AccountNavigator } from '../src/navigation/AccountNavigator';
import type { AppServices } from '../src/services/AppServices';
import { startSession } from '../src/store/session';
import { useTripStore } from '../src/store/trip';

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
