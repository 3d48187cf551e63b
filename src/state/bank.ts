import { useMemo } from 'react';

import { deleteLayoutAnswer, deletePayeeGroup, deletePayer } from '../store/commands/learned';
import { getImportLedger } from '../store/queries/import-ledger';
import { listLayoutAnswers, listLearnedPayers, listPayeeGroups } from '../store/queries/learned';
import { createReviewer, type Reviewer, saveReview } from '../tasks/bank/import-statement';
import {
  type OpenedStatement,
  openStatement,
  pickStatementFile,
} from '../tasks/bank/open-statement';
import { createCommandHook } from './runtime/command-hook';
import { createQueryHook } from './runtime/query-hook';
import { createTaskHook } from './runtime/task-hook';

const READ_FAILED_MESSAGE = "Couldn't read this file. Download it again, or try another format.";

export const usePickStatementFile = createTaskHook(pickStatementFile, READ_FAILED_MESSAGE);
export const useOpenStatement = createTaskHook(openStatement, READ_FAILED_MESSAGE);
export const useSaveReview = createCommandHook(saveReview);

export const useLearnedPayers = createQueryHook(listLearnedPayers);
export const usePayeeGroups = createQueryHook(listPayeeGroups);
export const useLayoutAnswers = createQueryHook(listLayoutAnswers);
export const useDeletePayer = createCommandHook(deletePayer);
export const useDeletePayeeGroup = createCommandHook(deletePayeeGroup);
export const useDeleteLayoutAnswer = createCommandHook(deleteLayoutAnswer);

const useImportLedger = createQueryHook(getImportLedger);

/** Matches again when the ledger changes, as a repeating expense does at midnight. */
export function useReviewer(statement: OpenedStatement): Reviewer {
  const ledger = useImportLedger(statement.currency, statement.range.start, statement.range.end);
  return useMemo(() => createReviewer(statement, ledger), [statement, ledger]);
}
