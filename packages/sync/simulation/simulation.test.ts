import { range } from 'es-toolkit';
import { runSimulation } from './runSimulation';
import { USER_ACTIONS } from './userActions';

const SEED_COUNT = 300;
const SEEDS_PER_TEST = 50;

describe('three devices with random actions and faults', () => {
  it.each(range(1, SEED_COUNT, SEEDS_PER_TEST))(
    `keep every invariant in ${SEEDS_PER_TEST} seeds from %i`,
    async firstSeed => {
      const failures: string[] = [];
      for (const seed of range(firstSeed, firstSeed + SEEDS_PER_TEST)) {
        await runSimulation(seed).catch(error => failures.push(`Seed ${seed}: ${error.message}`));
      }
      expect(failures).toEqual([]);
    },
  );

  it('repeat a seed exactly', async () => {
    expect(await runSimulation(7)).toEqual(await runSimulation(7));
  });

  it('perform every user action', async () => {
    const unusedNames = new Set(Object.keys(USER_ACTIONS));
    for (let seed = 1; seed <= SEED_COUNT && unusedNames.size > 0; seed += 1) {
      for (const name of (await runSimulation(seed)).actionNames) unusedNames.delete(name);
    }
    expect([...unusedNames]).toEqual([]);
  });
});
