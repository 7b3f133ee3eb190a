const { default: DefaultSequencer } = require('@jest/test-sequencer');

const isSimulation = test => test.path.endsWith('simulation.test.ts');

/** Without cached timings Jest starts small files last, which would leave the long simulation running on its own. */
module.exports = class TestSequencer extends DefaultSequencer {
  async sort(tests) {
    const sortedTests = await super.sort(tests);
    return [...sortedTests.filter(isSimulation), ...sortedTests.filter(test => !isSimulation(test))];
  }
};
