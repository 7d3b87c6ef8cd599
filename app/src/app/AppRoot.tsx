import { SignInScreen, WelcomeScreen } from '../features/accounts/screens';
import { membershipOf, useIdentity } from '../services/api';
import { RootNavigator } from './navigation/RootNavigator';
import { WorkspaceProvider } from './providers/WorkspaceProvider';

/** Navigation starts only inside a business, so an address that was opened signed out still leads to its screen. */
export function AppRoot() {
  const identity = useIdentity();
  if (!identity) {
    return identity === null && <SignInScreen />;
  }
  const membership = membershipOf(identity);
  if (!membership) {
    return <WelcomeScreen account={identity} />;
  }
  return (
    <WorkspaceProvider key={membership.id} membership={membership}>
      <RootNavigator />
    </WorkspaceProvider>
  );
}
