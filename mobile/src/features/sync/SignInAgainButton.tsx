import type { ComponentProps } from 'react';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui';

/** Ends only the auth session. Unlike Sign out, it keeps this device's records and their unsynced changes. */
export function SignInAgainButton(props: Pick<ComponentProps<typeof Button>, 'variant' | 'size'>) {
  const { auth } = useServices();
  return <Button label="Sign in again" onPress={() => auth.signOut()} {...props} />;
}
