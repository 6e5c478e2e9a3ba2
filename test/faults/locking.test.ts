import { defineLockingTests } from './harness/locking';
import { SCENARIOS } from './scenarios';

for (const scenario of SCENARIOS) if (scenario.isLongJob) await defineLockingTests(scenario);
