import { App } from '@locumfolio/mobile/src/App';
import { createFirebaseServices } from '@locumfolio/mobile/src/services/firebase/createFirebaseServices';
import { mountApp } from '@locumfolio/web/src/mountApp';
import { createBrowserFirebaseClients } from '@locumfolio/web/src/services/createBrowserFirebaseClients';
import { createBrowserServices } from '@locumfolio/web/src/services/createBrowserServices';
import { createFakeBilling } from '../billing.fake';
import { connectEmulators, DEV_FIREBASE_OPTIONS } from '../connectEmulators';
import { FakeBillingControl } from '../phone/FakeBillingControl';

/** Defined in vite.config.ts. */
declare const PORT_OFFSET: number;

const clients = createBrowserFirebaseClients(DEV_FIREBASE_OPTIONS);
connectEmulators(clients, { portOffset: PORT_OFFSET });
const billing = createFakeBilling(clients);
const services = { ...createBrowserServices(), ...createFirebaseServices(clients), billing };

mountApp(
  <>
    <App services={services} />
    <FakeBillingControl billing={billing} />
  </>,
);
