import type { ReactElement } from 'react';
import { useSessionStore } from '../store/session';
import { useTripStore } from '../store/trip';
import { ApplicantNavigator } from './ApplicantNavigator';
import { AuthNavigator, ProfileSetupNavigator } from './AuthNavigator';
import { DriverNavigator } from './DriverNavigator';
import { PassengerNavigator } from './PassengerNavigator';
import { SupportNavigator } from './SupportNavigator';
import { SuspendedNavigator } from './SuspendedNavigator';

/** Picks the navigator from the state of the account. A trip under way outlasts suspension and review. */
export function AccountNavigator(): ReactElement {
  const account = useSessionStore((state) => state.account);
  const hasTrip = useTripStore((state) => state.trip !== null);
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
