import {
  LIST_NAMES,
  type ListName,
  type RecordLists,
  type RecordTypes,
} from '../../ledger/storage/snapshot';
import { createRecordError } from '../record-error';
import { listFields } from '../record-formats';
import { findExpenseFaults } from './expense-faults';
import { type Fault, findDuplicates } from './fault';
import { findPaymentFaults } from './payment-faults';
import { findTenancyFaults } from './tenancy-faults';

/** The later checks rely on unique ids and on references that resolve. */
const CHECKS = [
  findDuplicateIds,
  findBrokenReferences,
  findTenancyFaults,
  findPaymentFaults,
  findExpenseFaults,
  findDuplicateAnswers,
];

/** Checks the rules that the schema's constraints and the commands maintain between fields. */
export function checkConsistency(lists: RecordLists): void {
  for (const findFaults of CHECKS) {
    const [fault] = findFaults(lists);
    if (fault !== undefined) throw createRecordError(lists, ...fault);
  }
}

function* findDuplicateIds(lists: RecordLists): Generator<Fault> {
  for (const listName of LIST_NAMES) {
    for (const [record] of findDuplicates<RecordTypes[ListName]>(lists[listName], ({ id }) => id)) {
      yield [listName, record, 'it has the same id as an earlier one'];
    }
  }
}

function* findBrokenReferences(lists: RecordLists): Generator<Fault> {
  for (const listName of LIST_NAMES) {
    for (const [key, { label, referencedList }] of listFields(listName)) {
      if (referencedList === undefined) continue;
      const ids = new Set<unknown>(lists[referencedList].map(({ id }) => id));
      for (const record of lists[listName]) {
        const referencedId: unknown = Reflect.get(record, key);
        if (referencedId !== null && !ids.has(referencedId)) {
          yield [listName, record, `its ${label} isn't in the backup`];
        }
      }
    }
  }
}

function* findDuplicateAnswers({ layoutAnswers }: RecordLists): Generator<Fault> {
  const duplicates = findDuplicates(layoutAnswers, ({ layoutSignature, topic }) =>
    JSON.stringify([layoutSignature, topic]),
  );
  for (const [answer] of duplicates) {
    yield ['layoutAnswers', answer, 'an earlier one answers the same question'];
  }
}
