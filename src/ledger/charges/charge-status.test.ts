import { assessCharge, formatChargeStatus } from './charge-status';

test.each`
  today           | graceDays | paidMinor | waived   | label                    | balanceMinor
  ${'2025-03-01'} | ${0}      | ${0}      | ${false} | ${'due'}                 | ${1000}
  ${'2025-03-01'} | ${0}      | ${400}    | ${false} | ${'part-paid'}           | ${600}
  ${'2025-03-02'} | ${0}      | ${0}      | ${false} | ${'overdue'}             | ${1000}
  ${'2025-03-02'} | ${0}      | ${400}    | ${false} | ${'overdue (part-paid)'} | ${600}
  ${'2025-03-04'} | ${3}      | ${0}      | ${false} | ${'due'}                 | ${1000}
  ${'2025-03-05'} | ${3}      | ${0}      | ${false} | ${'overdue'}             | ${1000}
  ${'2025-03-05'} | ${0}      | ${1000}   | ${false} | ${'paid'}                | ${0}
  ${'2025-03-05'} | ${0}      | ${1200}   | ${false} | ${'paid'}                | ${0}
  ${'2025-03-05'} | ${0}      | ${400}    | ${true}  | ${'paid (waived)'}       | ${0}
`(
  'a charge of 1000 due 1 March with $paidMinor paid is "$label" on $today with $graceDays grace days',
  ({ today, graceDays, paidMinor, waived, label, balanceMinor }) => {
    const figures = { dueDate: '2025-03-01', amountDueMinor: 1000, paidMinor, waived };

    const charge = assessCharge(figures, { today, settings: { graceDays } });

    expect([formatChargeStatus(charge), charge.balanceMinor]).toEqual([label, balanceMinor]);
  },
);
