// Usage: model-process FIRST_LEDGER_INDEX LEDGER_COUNT. Prints each ledger's events as one line.
import { runAgainstModel } from './model-run';
import { COMMANDS_PER_LEDGER, createTrialLedger } from './trial-ledger';

async function runLedger(ledgerIndex) {
  const ledger = await createTrialLedger(ledgerIndex);
  // Every tenth ledger starts one below the unit limit.
  const unitCount = ledgerIndex % 10 === 9 ? 19 : 1;
  for (let index = 0; index < unitCount; index += 1) ledger.addUnit();
  try {
    return runAgainstModel(ledger, COMMANDS_PER_LEDGER);
  } catch (error) {
    console.error(`Ledger ${ledgerIndex} disagrees with the model.`, error);
    process.exitCode = 1;
    return [];
  } finally {
    ledger.store.connection.closeSync();
  }
}

async function runLedgers(firstIndex, ledgerCount) {
  for (let index = firstIndex; index < firstIndex + ledgerCount; index += 1) {
    console.log(JSON.stringify(await runLedger(index)));
  }
}

runLedgers(Number(process.argv[2]), Number(process.argv[3]));
