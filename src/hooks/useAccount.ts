import { useState } from 'react';
import type { Account } from '../api/types';
import { useSessionStore } from '../store/session';

/** The signed-in account. While a screen unmounts after sign-out, it is the account it mounted with. */
export function useAccount(): Account {
  const account = useSessionStore((state) => state.account);
  const [initialAccount] = useState(account);
  const currentAccount = account ?? initialAccount;
  if (!currentAccount) throw new Error('useAccount requires a signed-in account');
  return currentAccount;
}
