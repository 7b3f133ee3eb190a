import { SignInScreen } from '../features/auth/SignInScreen';
import { PrivacyScreen } from '../features/settings/PrivacyScreen';
import { SIGNED_OUT_LINKING } from './linking';
import { NavigationRoot, RootStack, useStackedScreenOptions } from './NavigationRoot';

export function SignedOutNavigator() {
  const getOptions = useStackedScreenOptions();
  return (
    <NavigationRoot linking={SIGNED_OUT_LINKING}>
      <RootStack.Screen name="SignIn" component={SignInScreen} />
      <RootStack.Screen name="Privacy" component={PrivacyScreen} options={getOptions()} />
    </NavigationRoot>
  );
}
