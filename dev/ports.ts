const BASE_PORTS = {
  web: 5173,
  metro: 8081,
  auth: 9099,
  firestore: 8080,
  firestoreWebsocket: 9150,
  functions: 5001,
  eventarc: 4420,
  tasks: 4430,
  hub: 4400,
  logging: 4410,
  smtp: 2525,
  inbox: 8025,
};

export type Ports = typeof BASE_PORTS;

export const DEV_HOST = '127.0.0.1';
export const DEV_PROJECT_ID = 'demo-locumfolio';

/** Returns every port plus `offset`, which lets a test run start its own servers beside `npm run dev`. */
export function getPorts(offset = 0): Ports {
  return Object.fromEntries(Object.entries(BASE_PORTS).map(([name, port]) => [name, port + offset])) as Ports;
}
