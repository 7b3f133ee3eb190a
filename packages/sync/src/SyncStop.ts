import type { SyncPhase } from './engineTypes';

/** Ends a sync attempt that cannot continue, and names the phase to show. */
export class SyncStop extends Error {
  override name = 'SyncStop';

  constructor(
    readonly phase: SyncPhase,
    options?: ErrorOptions,
  ) {
    super(`Sync stopped in phase ${phase}`, options);
  }
}
