import type { AccountData } from '@locumfolio/domain';
import { TEST_NOW } from '@locumfolio/domain/testing';
import { createMemoryLocalStore, MemoryServer } from '@locumfolio/sync/testing';
import type { Services, Session } from '../services/types';

export type ServiceOverrides = { [Name in keyof Services]?: Partial<Services[Name]> };

const ignoreListener = () => () => {};

/** In-memory services for one account. An override replaces only the methods that it names. */
export function createTestServices(data: AccountData, overrides: ServiceOverrides = {}, isSignedIn = true) {
  const server = new MemoryServer(data);
  const localStore = createMemoryLocalStore();
  const receipts = new Map<string, Uint8Array>();
  const accountSession = { userId: data.profile.id, email: data.profile.email };
  const connectivityListeners = new Set<(isOnline: boolean) => void>();
  let setSession: (session: Session | null) => void;

  const defaults = {
    auth: {
      onSessionChange(listener) {
        setSession = listener;
        listener(isSignedIn ? accountSession : null);
        return () => {};
      },
      requestSignInCode: jest.fn(async () => {}),
      verifySignInCode: jest.fn(async () => setSession(accountSession)),
      signOut: jest.fn(async () => setSession(null)),
      deleteAccount: jest.fn(async () => server.deleteAccount()),
      isAccountDeleted: jest.fn(async () => server.head.deletedAt !== null),
    },
    openLocalStore: async () => localStore,
    listLocalUserIds: async () => ((await localStore.readAll()).profile ?? []).map(profile => profile.id),
    createRemoteStore: () => server.createRemoteStore(),
    receiptApi: { uploadReceipt: jest.fn(async () => {}), downloadReceipt: jest.fn(async () => null) },
    receiptFiles: {
      writeReceipt: async (_userId, receiptPath, jpegBytes) => void receipts.set(receiptPath, jpegBytes),
      readReceipt: async (_userId, receiptPath) => receipts.get(receiptPath) ?? null,
      deleteReceipts: async () => receipts.clear(),
    },
    billing: {
      isPurchaseAvailable: true,
      getEntitlement: async () => server.listRecords('profile')[0].entitlement,
      purchase: jest.fn(async () => {
        server.setEntitlement('pro');
        return 'pro';
      }),
      restore: jest.fn(async () => 'free'),
      onChange: ignoreListener,
    },
    calendar: {
      getPermission: async () => 'granted',
      requestPermission: async () => 'granted',
      listEvents: async () => [],
    },
    notifications: {
      getPermission: async () => 'granted',
      requestPermission: jest.fn(async () => 'granted'),
      replaceSchedule: jest.fn(async () => {}),
      getLaunchPath: async () => null,
      onOpen: ignoreListener,
    },
    appUpdates: null,
    filePicker: { pickFile: jest.fn(async () => null) },
    imagePicker: {
      isCameraAvailable: async () => true,
      pickImage: jest.fn(async () => ({ status: 'cancelled' })),
      convertDroppedImage: null,
    },
    sharing: {
      shareFiles: jest.fn(async () => 'shared'),
      composeEmail: jest.fn(async () => 'shared'),
      createFileWriter: jest.fn(async () => ({ appendBytes: async () => {}, shareFile: async () => 'shared' })),
      clearCache: jest.fn(async () => {}),
    },
    pdf: { createPdf: jest.fn(async html => new TextEncoder().encode(html)) },
    connectivity: {
      onChange(listener) {
        connectivityListeners.add(listener);
        listener(true);
        return () => connectivityListeners.delete(listener);
      },
    },
    clock: { now: () => TEST_NOW },
    playHaptic: () => {},
    hideSplashScreen: () => {},
  };

  const entries = Object.entries(overrides).map(([name, override]) => [
    name,
    override && typeof override === 'object' ? { ...defaults[name], ...override } : override,
  ]);
  const services: Services = { ...defaults, ...Object.fromEntries(entries) };
  return {
    services,
    server,
    localStore,
    setSession: (session: Session | null) => setSession(session),
    reconnect: () => connectivityListeners.forEach(listener => listener(true)),
  };
}
