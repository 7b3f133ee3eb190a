import { App } from '@locumfolio/mobile/src/App';
import { createBilling } from '@locumfolio/mobile/src/services/billing';
import { createFirebaseServices } from '@locumfolio/mobile/src/services/firebase/createFirebaseServices';
import type { FirebaseOptions } from 'firebase/app';
import { mountApp } from './mountApp';
import { createBrowserFirebaseClients } from './services/createBrowserFirebaseClients';
import { createBrowserServices } from './services/createBrowserServices';

/** Defined in vite.config.ts. */
declare const FIREBASE_OPTIONS: FirebaseOptions;

const clients = createBrowserFirebaseClients(FIREBASE_OPTIONS);
const services = { ...createBrowserServices(), ...createFirebaseServices(clients), billing: createBilling(clients) };

mountApp(<App services={services} />);
