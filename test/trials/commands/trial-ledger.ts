import { createRandom } from '../../../dev/sample-data/random';
import { createRuntime } from '../../../src/state/runtime/runtime';
import { catchUpLedger } from '../../../src/store/commands/catch-up';
import { deleteTenancy } from '../../../src/store/commands/tenancies';
import { deleteUnit } from '../../../src/store/commands/units';
import { readSnapshot } from '../../../src/store/snapshot';
import { createTestLedger } from '../../support/test-ledger';
import { addDays } from '../model/calendar';
import { TRIAL_SEED } from '../trial-size';
import { generateCommand } from './generate-command';

export const COMMANDS_PER_LEDGER = 100;

/** The catch-up is automatic, and the screens ask for confirmation before a cascading deletion. */
export const isUndoable = (command) =>
  ![catchUpLedger, deleteUnit, deleteTenancy].includes(command);

/** A negative step is a flight west, or a clock that was corrected. */
const CLOCK_STEP_DAYS = [-1, 0, 1, 1, 1, 3, 7, 14, 30, 30, 45, 100, 370];

/** An empty ledger whose ids, clock and commands follow from `TRIAL_SEED` and `ledgerIndex`. */
export async function createTrialLedger(ledgerIndex, connection = undefined) {
  const random = createRandom(TRIAL_SEED * 1_000_003 + ledgerIndex * 7919);
  const createId = () =>
    `id-${random
      .nextInteger(0, 2 ** 32 - 1)
      .toString(16)
      .padStart(8, '0')}`;
  let today = addDays('2023-06-01', random.nextInteger(0, 1500));
  const ledger = await createTestLedger({ today, connection, createId });

  function moveClock() {
    today = addDays(today, random.pickItem(CLOCK_STEP_DAYS));
    ledger.setToday(today);
  }

  return {
    ...ledger,
    random,
    runtime: createRuntime({ reportError: () => undefined }, ledger.store),
    moveClock,
    getToday: () => today,
    /** The clock moves before each catch-up, which the app runs whenever the date has changed. */
    prepareNextCommand(snapshot = readSnapshot(ledger.store)) {
      const next = generateCommand(random, ledger.store, snapshot);
      if (next.command === catchUpLedger) moveClock();
      return next;
    },
  };
}
