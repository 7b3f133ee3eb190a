import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SignInScreen } from '../features/auth/SignInScreen';
import { PrivacyScreen } from '../features/settings/PrivacyScreen';
import { TopInsetContext } from '../ui/layout/contentContext';
import { SIGNED_OUT_LINKING } from './linking';
import { NavigationRoot, RootStack, useStackedScreenOptions } from './NavigationRoot';

export function SignedOutNavigator() {
  const getOptions = useStackedScreenOptions();
  const insets = useSafeAreaInsets();
  return (
    <TopInsetContext value={insets.top}>
      <NavigationRoot linking={SIGNED_OUT_LINKING}>
        <RootStack.Screen name="SignIn" component={SignInScreen} />
        <RootStack.Screen name="Privacy" component={PrivacyScreen} options={getOptions()} />
      </NavigationRoot>
    </TopInsetContext>
  );
}
