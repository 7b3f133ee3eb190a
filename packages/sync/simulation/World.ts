import {
  createTestAccount,
  createTestExpense,
  createTestPractice,
  createTestProfile,
  createTestShift,
  TEST_NOW,
} from '@locumfolio/domain/testing';
import { RECORD_KINDS, type LocalWrite } from '../src';
import { MemoryServer } from '../src/testing';
import { Device } from './Device';
import { History } from './History';
import { Random } from './Random';

const DAY_MS = 86_400_000;

function createInitialAccount() {
  return createTestAccount({
    profile: createTestProfile({ pensionEnabled: true }),
    practices: [createTestPractice({ pensionable: true }), createTestPractice({ id: 'practice-2' })],
    shifts: ['shift-1', 'shift-2', 'shift-3'].map(id => createTestShift({ id })),
    expenses: [createTestExpense({ id: 'expense-1' })],
  });
}

/** One server and three devices whose clocks are a day apart. */
export class World {
  readonly random: Random;
  readonly history = new History();
  readonly server = new MemoryServer(createInitialAccount());
  readonly devices = [new Device(this, 'A', -DAY_MS), new Device(this, 'B', 0), new Device(this, 'C', DAY_MS)];
  /** Pushes that their device has given up on, and that may still reach the server. */
  readonly delayedPushes: (() => Promise<unknown>)[] = [];
  readonly faultNames: string[] = [];
  /** Checks that fail inside a store are kept here, because the engine treats a thrown error as a fault. */
  readonly violations: unknown[] = [];
  now = TEST_NOW;
  hasFaults = false;
  private idCount = 0;

  constructor(
    seed: number,
    private readonly writeTrace?: (line: string) => void,
  ) {
    this.random = new Random(seed);
  }

  createId(): string {
    this.idCount += 1;
    return `record-${this.idCount}`;
  }

  logEvent(event: string, write?: LocalWrite): void {
    if (!this.writeTrace) return;
    this.writeTrace(event);
    for (const table of [...RECORD_KINDS, 'conflicts'] as const) {
      for (const row of write?.put?.[table] ?? []) this.writeTrace(`    ${table} ${JSON.stringify(row)}`);
    }
  }

  checkInvariant(assertInvariant: () => void): void {
    try {
      assertInvariant();
    } catch (error) {
      this.violations.push(error);
    }
  }

  /** Returns true, with the given probability, when the caller must now act out the fault `name`. */
  injectFault(name: string, probability: number): boolean {
    if (!this.hasFaults || !this.random.nextBoolean(probability)) return false;
    this.faultNames.push(name);
    this.logEvent(`fault: ${name}`);
    return true;
  }

  /** Runs while a request of `device` is in flight. */
  async interleaveEvents(device: Device): Promise<void> {
    if (this.injectFault('edit during a request', 0.08)) await device.performRandomAction();
    const otherDevice = this.random.pickItem(this.devices.filter(({ isSyncing }) => !isSyncing));
    if (otherDevice && this.injectFault('simultaneous sync', 0.05)) await otherDevice.sync();
    if (this.delayedPushes.length > 0 && this.injectFault('late arrival', 0.2)) await this.delayedPushes.shift()?.();
  }

  async runStep(): Promise<void> {
    const { random, server } = this;
    const device = random.pickItem(this.devices);
    if (!device) return;
    // Time often stands still, so that timestamps tie.
    this.now += random.nextBoolean(0.3) ? 0 : random.nextInteger(1, 3_600_000);

    if (this.injectFault('partition change', 0.06)) device.isOnline = !device.isOnline;
    if (this.injectFault('restart', 0.02)) await device.restart();
    if (this.injectFault('entitlement change', 0.02)) server.setEntitlement(random.nextBoolean(0.6) ? 'pro' : 'free');
    if (this.injectFault('refusal change', 0.03)) {
      const refusedKind = random.nextBoolean() ? random.pickItem(RECORD_KINDS) : null;
      server.isRefused = ({ kind }) => kind === refusedKind;
    }
    await (random.nextBoolean(0.25) ? device.sync() : device.performRandomAction());
  }

  /** Ends every fault, so that the devices can converge. */
  removeFaults(): void {
    this.hasFaults = false;
    this.server.isRefused = () => false;
    this.server.setEntitlement('pro');
    for (const device of this.devices) device.isOnline = true;
  }
}
