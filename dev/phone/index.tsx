import '@locumfolio/mobile/src/native/polyfills';
import { name as appName } from '@locumfolio/mobile/app.json';
import { App } from '@locumfolio/mobile/src/App';
import { createPhoneFirebaseClients } from '@locumfolio/mobile/src/native/createPhoneFirebaseClients';
import { createPhoneServices } from '@locumfolio/mobile/src/native/createPhoneServices';
import { createFirebaseServices } from '@locumfolio/mobile/src/services/firebase/createFirebaseServices';
import { AppRegistry, LogBox } from 'react-native';
import { createFakeBilling } from '../billing.fake';
import { connectEmulators, DEV_FIREBASE_OPTIONS } from '../connectEmulators';
import { FakeBillingControl } from './FakeBillingControl';

// The bottom sheet library causes this harmless warning dozens of times for each sheet.
LogBox.ignoreLogs(['[Reanimated] Dependencies should only be used on the web']);

const clients = createPhoneFirebaseClients(DEV_FIREBASE_OPTIONS);
// The iOS simulator shares this computer's loopback, and `npm run android` forwards the ports with `adb reverse`.
connectEmulators(clients);
const billing = createFakeBilling(clients);
const services = { ...createPhoneServices(), ...createFirebaseServices(clients), billing };

function DevApp() {
  return (
    <>
      <App services={services} />
      <FakeBillingControl billing={billing} />
    </>
  );
}

AppRegistry.registerComponent(appName, () => DevApp);
