import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext } from 'react';
import { useAccount } from '../../hooks/useServices';
import type { Account } from '../../sync/Account';

/** Returns to the dashboard first, because whoever signs in next starts at the address that a browser was left on. */
export function useSignOut(): Account['signOut'] {
  const account = useAccount();
  const root = useContext(NavigationContainerRefContext)!;
  return async (options) => {
    await new Promise((resolve) => {
      root.addListener('state', resolve);
      root.resetRoot({ routes: [{ name: 'Tabs', state: { routes: [{ name: 'Dashboard' }] } }] });
    });
    await account.signOut(options);
  };
}
