import {
  deleteLayoutAnswer,
  deletePayeeGroup,
  deletePayer,
} from '../../../src/store/commands/learned';
import { getImportLedger } from '../../../src/store/queries/import-ledger';
import { createReviewer, saveReview } from '../../../src/tasks/bank/import-statement';
import { createExpenseAssignment } from '../../support/test-statement';
import { addDays } from '../model/calendar';

const LAYOUT_ANSWER = {
  layoutSignature: 'csv:date,details,amount',
  topic: 'dateOrder',
  answer: 'dayFirst',
  label: 'Day first',
  fileName: 'statement.csv',
};

/** Lines of every kind. One without an `assignment` is left to the matcher. */
function listPossibleLines(source, { tenancies, units, occurrences, records }) {
  const createLine = (description, sign, assignment) => ({
    date: source.nextDate(-50, 0),
    amountMinor: sign * source.nextAmount(),
    description,
    assignment,
  });
  const createExpenseLine = ({ unitIds, category }, replacesOccurrence) =>
    createLine(
      `Northgate ${category}`,
      -1,
      createExpenseAssignment(unitIds, { category, replacesOccurrence }),
    );
  return [
    ...tenancies.flatMap(({ id, tenantName }) => [
      createLine(tenantName, 1),
      createLine(`Mother of ${tenantName}`, 1, {
        type: source.pickItem(['rent', 'rent', 'rent', 'deposit']),
        tenancyId: id,
      }),
    ]),
    createExpenseLine({ unitIds: [source.pickItem(units).id], category: 'repairs' }, false),
    ...occurrences.map((occurrence) => ({
      ...createExpenseLine(occurrence, true),
      date: addDays(occurrence.date, -2),
    })),
    ...records
      .slice(0, 3)
      .map(({ date, amountMinor }) => ({ date, amountMinor, description: 'Transfer' })),
  ];
}

function generateReview(source) {
  const { context } = source;
  const { currency } = source.pickItem(source.units);
  const ledger = getImportLedger(
    context,
    currency,
    addDays(context.today, -90),
    addDays(context.today, 30),
  );
  const lines = listPossibleLines(source, ledger).filter(() => source.nextBoolean(0.6));
  const statement = {
    transactions: lines.map((line) => ({ ...line, counterparty: null, currency })),
    answers: source.nextBoolean(0.5) ? [LAYOUT_ANSWER] : [],
  };
  const buildReview = createReviewer(statement, ledger);
  const decisions = buildReview(new Map()).lines.flatMap(({ line: { key, date, description } }) => {
    const { assignment } = lines.find(
      (line) => line.date === date && line.description === description,
    );
    return assignment ? [[key, { assignment, isTicked: true }]] : [];
  });
  return [statement, buildReview(new Map(decisions))];
}

export const BANK_GENERATORS = [
  [saveReview, 4, generateReview],
  [deletePayer, 2.5, ({ pickItem, learnedPayers }) => [pickItem(learnedPayers).id]],
  [deletePayeeGroup, 1.5, ({ pickItem, learnedPayees }) => [pickItem(learnedPayees).groupId]],
  [deleteLayoutAnswer, 1.5, ({ pickItem, layoutAnswers }) => [pickItem(layoutAnswers).id]],
];
