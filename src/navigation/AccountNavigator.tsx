import { useDeferredValue, type ReactElement } from 'react';
import type { Account } from '../api/types';
import { useSessionStore } from '../store/session';
import { useTripStore } from '../store/trip';
import { ApplicantNavigator } from './ApplicantNavigator';
import { AuthNavigator, ProfileSetupNavigator } from './AuthNavigator';
import { DriverNavigator } from './DriverNavigator';
import { PassengerNavigator } from './PassengerNavigator';
import { SupportNavigator } from './SupportNavigator';
import { SuspendedNavigator } from './SuspendedNavigator';

/** Picks the navigator from the state of the account. A trip under way outlasts suspension and review. */
function selectNavigator(account: Account | null, hasTrip: boolean): ReactElement {
  if (!account) return <AuthNavigator />;
  if (account.status === 'suspended' && !hasTrip) return <SuspendedNavigator />;
  if (!account.role) return <ProfileSetupNavigator />;
  if (account.role === 'agent') return <SupportNavigator />;
  if (account.role === 'passenger') return <PassengerNavigator />;
  return account.driver?.applicationStatus === 'approved' || hasTrip ? (
    <DriverNavigator />
  ) : (
    <ApplicantNavigator />
  );
}

export function AccountNavigator(): ReactElement | null {
  const account = useSessionStore((state) => state.account);
  const hasTrip = useTripStore((state) => state.trip !== null);
  const navigator = selectNavigator(account, hasTrip);
  // A navigator that mounts in the same commit as another unmounts inherits its routes, such as a
  // lone `Settings` with no tabs under it. One empty commit lets the old routes be erased first.
  return useDeferredValue(navigator.type) === navigator.type ? navigator : null;
}
