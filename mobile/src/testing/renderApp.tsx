import { applyChanges, createEmptyAccountData, type AccountData, type ChangeSet } from '@locumfolio/domain';
import { createTestAccount } from '@locumfolio/domain/testing';
import { attachKind, type KindedRecord } from '@locumfolio/sync';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';
import { App } from '../App';
import { createTestServices, type ServiceOverrides } from './createTestServices';
import { waitForTabTransition } from './userActions';

interface Options {
  /** Added to the test account, which has a Pro profile and one practice. */
  records?: ChangeSet;
  /** The deep link to open, such as `/shifts`. */
  path?: string;
  services?: ServiceOverrides;
  isSignedIn?: boolean;
  width?: number;
}

/** Renders the whole app on in-memory services, and resolves once its first screen shows. */
export async function renderApp({ records, path, services, isSignedIn, width = 390 }: Options = {}) {
  const dimensions = { width, height: 844, scale: 3, fontScale: 1 };
  Dimensions.set({ window: dimensions, screen: dimensions });
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `locumfolio://${path}` : null);
  const app = createTestServices(createTestAccount(records), services, isSignedIn);

  let rows = {};
  const { writeRows } = app.localStore;
  app.localStore.writeRows = async localWrite => {
    await writeRows(localWrite);
    rows = await app.localStore.readAll();
  };

  render(<App services={app.services} />);
  await act(async () => {});
  await waitFor(() => expect(screen.queryAllByRole('heading')).not.toHaveLength(0));
  await waitForTabTransition();

  /** Returns the records that the device has stored. */
  function getData(): AccountData {
    const { profile, prefs, ...collections } = rows;
    return applyChanges(createEmptyAccountData(profile[0], prefs[0]), collections);
  }

  /** Stores `record` on the server, as another device would, and resolves once this device has pulled it. */
  async function pullRecord({ kind, record }: KindedRecord): Promise<void> {
    app.server.writeAsAdmin([attachKind(kind, record)]);
    const previousRows = rows;
    await act(async () => app.reconnect());
    await waitFor(() => expect(rows).not.toBe(previousRows));
  }

  return { ...app, getData, pullRecord };
}
