import './src/native/polyfills';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
// Written by metro.config.js.
import firebaseOptions from './build/firebaseOptions.json';
import { App } from './src/App';
import { createPhoneFirebaseClients } from './src/native/createPhoneFirebaseClients';
import { createPhoneServices } from './src/native/createPhoneServices';
import { createBilling } from './src/services/billing';
import { createFirebaseServices } from './src/services/firebase/createFirebaseServices';

const clients = createPhoneFirebaseClients(firebaseOptions);
const services = { ...createPhoneServices(), ...createFirebaseServices(clients), billing: createBilling(clients) };

function ProductionApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => ProductionApp);
