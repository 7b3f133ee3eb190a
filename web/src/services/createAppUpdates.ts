/// <reference types="vite-plugin-pwa/vanillajs" />
import type { AppUpdates } from '@locumfolio/mobile/src/services/types';
import { registerSW } from 'virtual:pwa-register';

/** The browser checks only on navigation, and an installed app can stay open for days without one. */
const UPDATE_CHECK_INTERVAL_MS = 60 * 60 * 1000;

/** Registers the service worker, which keeps the app available offline, and reports when a new version is waiting. */
export function createAppUpdates(): AppUpdates {
  const listeners = new Set<(applyUpdate: () => void) => void>();
  let isUpdateReady = false;

  const activateWaitingWorker = registerSW({
    onNeedRefresh() {
      isUpdateReady = true;
      listeners.forEach(listener => listener(applyUpdate));
    },
    onRegisteredSW(_scriptUrl, registration) {
      // A check that fails, as it does offline, is repeated at the next interval.
      setInterval(() => void registration?.update().catch(() => undefined), UPDATE_CHECK_INTERVAL_MS);
    },
  });

  function applyUpdate() {
    // `registerSW` reloads only a page that a worker already controlled when it loaded, which excludes a first visit.
    navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
    void activateWaitingWorker();
  }

  return {
    onUpdateReady(listener) {
      listeners.add(listener);
      if (isUpdateReady) listener(applyUpdate);
      return () => listeners.delete(listener);
    },
  };
}
