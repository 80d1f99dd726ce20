import { Stack } from 'expo-router';
import { type ReactNode, useContext } from 'react';
import { PendingExitValidationPrompt } from '@/components/exit-validations/pending-exit-validation-prompt';
import { AccountContext } from '@/contexts/account-context';
import {
  CAROUSEL_ROLES,
  COMMUNITY_ROLES,
  FAMILY_ROLES,
  GATE_ROLES,
  hasRole,
  type Role,
  ROLES,
} from '@/domain/account/user';
import { useSession } from '@/hooks/account/use-session';

/** A route outside the account's groups does not exist in the navigator, so no deep link can open it. */
const ROLES_BY_ROUTE_GROUP: Record<string, readonly Role[]> = {
  '(tabs)': ROLES,
  '(common)': ROLES,
  '(community)': COMMUNITY_ROLES,
  '(family)': FAMILY_ROLES,
  '(gate)': GATE_ROLES,
  '(viewer)': CAROUSEL_ROLES,
  '(admin)': ['admin'],
};

export function RootStack(): ReactNode {
  const account = useContext(AccountContext);
  const isSignedOut = useSession().status === 'signedOut';

  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        {Object.entries(ROLES_BY_ROUTE_GROUP).map(([name, roles]) => (
          <Stack.Protected
            key={name}
            guard={account !== null && account.user.isProfileComplete && hasRole(account.user, roles)}
          >
            <Stack.Screen name={name} />
          </Stack.Protected>
        ))}
        <Stack.Protected guard={account !== null && !account.user.isProfileComplete}>
          <Stack.Screen name="profile-setup" />
        </Stack.Protected>
        <Stack.Protected guard={isSignedOut}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedOut && account === null}>
          <Stack.Screen name="account-status" />
        </Stack.Protected>
      </Stack>
      {account && <PendingExitValidationPrompt />}
    </>
  );
}
