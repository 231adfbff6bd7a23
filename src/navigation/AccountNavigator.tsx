import type { ReactElement } from 'react';
import { useSessionStore } from '../store/session';
import { AuthNavigator, ProfileSetupNavigator } from './AuthNavigator';
import { DriverNavigator } from './DriverNavigator';
import { PassengerNavigator } from './PassengerNavigator';

/** Picks the navigator from the state of the account. */
export function AccountNavigator(): ReactElement {
  const account = useSessionStore((state) => state.account);
  if (!account) return <AuthNavigator />;
  if (!account.role) return <ProfileSetupNavigator />;
  return account.role === 'driver' ? <DriverNavigator /> : <PassengerNavigator />;
}
