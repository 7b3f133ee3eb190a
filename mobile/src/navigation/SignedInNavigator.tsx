import { useMemo, type ComponentType } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReceiptUploads } from '../features/expenses/useReceiptUploads';
import { useNotificationSchedule } from '../features/notifications/useNotificationSchedule';
import { ProfileSetupScreen } from '../features/settings/ProfileSetupScreen';
import { SyncBanner } from '../features/sync/SyncBanner';
import { useServices } from '../services/ServicesContext';
import { useRecords } from '../store';
import { useClaimLaunchUrl } from '../store/hooks';
import { createSignedInLinking } from './linking';
import { NavigationRoot, RootStack, useStackedScreenOptions } from './NavigationRoot';
import { STACK_SCREENS, type StackScreenName } from './screens';
import { TabNavigator } from './TabNavigator';

const STACK_SCREEN_NAMES = Object.keys(STACK_SCREENS) as StackScreenName[];

/** A component of its own, so that the hooks' subscriptions do not re-render the navigator. */
function BackgroundTasks() {
  useReceiptUploads();
  useNotificationSchedule();
  return null;
}

export function SignedInNavigator() {
  const { notifications } = useServices();
  const claimLaunchUrl = useClaimLaunchUrl();
  const linking = useMemo(() => createSignedInLinking(notifications, claimLaunchUrl), [notifications, claimLaunchUrl]);
  const hasProfile = useRecords(data => data.profile.name !== '');
  const getOptions = useStackedScreenOptions();
  const insets = useSafeAreaInsets();

  function renderStackScreen(name: StackScreenName) {
    const { component, isForm } = STACK_SCREENS[name];
    // The table's type ties each component to its route's parameters, which a lookup by a union of names loses.
    return (
      <RootStack.Screen key={name} name={name} component={component as ComponentType} options={getOptions(isForm)} />
    );
  }

  const header = (
    <View style={{ paddingTop: insets.top }}>
      <SyncBanner />
      <BackgroundTasks />
    </View>
  );
  return (
    <NavigationRoot linking={linking} header={header}>
      {hasProfile ? (
        <RootStack.Screen name="Tabs" component={TabNavigator} />
      ) : (
        <RootStack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      )}
      {hasProfile ? STACK_SCREEN_NAMES.map(renderStackScreen) : renderStackScreen('Privacy')}
    </NavigationRoot>
  );
}
