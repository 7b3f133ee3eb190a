// npm run test:simulation -- [--run-count 300] [--seed 1] [--trace]
// Runs consecutive seeds, starting at --seed. --trace prints every event, for studying one failing seed.
import { parseArgs } from 'node:util';
import { sum } from 'es-toolkit';
import * as z from 'zod';
import { runSimulation } from './runSimulation';

const MAX_PRINTED_FAILURE_COUNT = 10;
const optionsSchema = z.object({
  'run-count': z.coerce.number().int().min(1),
  seed: z.coerce.number().int(),
  trace: z.boolean(),
});

type Counts = Record<string, number>;

function addCounts(counts: Counts, names: readonly string[]): void {
  for (const name of names) counts[name] = (counts[name] ?? 0) + 1;
}

function formatCounts(counts: Counts): string {
  const details = Object.entries(counts)
    .sort()
    .map(([name, count]) => `${name} ${count}`);
  return `${sum(Object.values(counts))} (${details.join(', ')})`;
}

async function runSeeds(): Promise<void> {
  const { values } = parseArgs({
    options: {
      'run-count': { type: 'string', default: '300' },
      seed: { type: 'string', default: '1' },
      trace: { type: 'boolean', default: false },
    },
  });
  const options = optionsSchema.safeParse(values);
  if (!options.success) throw new Error(z.prettifyError(options.error));
  const { 'run-count': runCount, seed: firstSeed, trace } = options.data;

  const counts: Record<'actions' | 'faults' | 'conflicts', Counts> = { actions: {}, faults: {}, conflicts: {} };
  let failureCount = 0;
  for (let seed = firstSeed; seed < firstSeed + runCount; seed += 1) {
    try {
      const summary = await runSimulation(seed, trace ? console.log : undefined);
      addCounts(counts.actions, summary.actionNames);
      addCounts(counts.faults, summary.faultNames);
      addCounts(counts.conflicts, summary.conflictReasons);
    } catch (error) {
      failureCount += 1;
      if (failureCount <= MAX_PRINTED_FAILURE_COUNT)
        console.error(`Seed ${seed} failed:`, trace ? error : String(error).split('\n')[0]);
    }
  }

  for (const [name, nameCounts] of Object.entries(counts)) console.log(`${name}: ${formatCounts(nameCounts)}`);
  console.log(`${runCount - failureCount} of ${runCount} seeds passed`);
  if (failureCount > 0) process.exitCode = 1;
}

runSeeds().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
