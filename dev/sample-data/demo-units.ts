import type {
  ExpenseCategory,
  PaymentMethod,
  RentFrequency,
  RepeatInterval,
  Unit,
} from '../../src/ledger/records';

// Amounts in this file are in major units.

export interface DemoTenancy {
  tenantName: string;
  contactNote?: string;
  rent: number;
  frequency?: RentFrequency;
  rolling?: boolean;
  startMonthsAgo: number;
  endMonthsAgo?: number;
  method?: PaymentMethod;
  /** What was paid on the latest charges, newest first. Earlier ones are paid in full. */
  latestPayments?: number[];
  deposit?: { amount: number; heldAt: string };
}

export interface DemoExpense {
  monthsAgo: number;
  day: number;
  category: ExpenseCategory;
  amount: number;
  note: string;
  interval?: RepeatInterval;
}

interface DemoUnit extends Pick<Unit, 'name' | 'addressLabel' | 'currency'> {
  monthlyRent: number;
  tenancies: DemoTenancy[];
  expenses: DemoExpense[];
}

export const DEMO_UNITS: DemoUnit[] = [
  {
    name: 'Flat 2, Mill Lane',
    addressLabel: '14 Mill Lane, Leeds',
    currency: 'GBP',
    monthlyRent: 1200,
    tenancies: [
      { tenantName: 'Daniel Reid', rent: 1150, startMonthsAgo: 22, endMonthsAgo: 9 },
      {
        tenantName: 'Priya Shah',
        contactNote: '07700 900123',
        rent: 1200,
        startMonthsAgo: 8,
        latestPayments: [0, 600],
        deposit: { amount: 1380, heldAt: 'Custodial deposit scheme' },
      },
    ],
    expenses: [
      {
        monthsAgo: 21,
        day: 10,
        category: 'mortgage_interest',
        amount: 286.4,
        note: 'Buy-to-let mortgage',
        interval: 'monthly',
      },
      {
        monthsAgo: 18,
        day: 3,
        category: 'insurance',
        amount: 312,
        note: 'Landlord insurance',
        interval: 'yearly',
      },
      { monthsAgo: 9, day: 18, category: 'repairs', amount: 640, note: 'Repainting' },
      { monthsAgo: 9, day: 26, category: 'legal_professional', amount: 150, note: 'Inventory' },
      { monthsAgo: 2, day: 14, category: 'repairs', amount: 96, note: 'Boiler service' },
    ],
  },
  {
    name: 'Lindenstraße 8',
    addressLabel: 'Lindenstraße 8, Leipzig',
    currency: 'EUR',
    monthlyRent: 950,
    tenancies: [
      {
        tenantName: 'Jonas Müller',
        contactNote: 'jonas@example.com',
        rent: 950,
        rolling: true,
        startMonthsAgo: 20,
        latestPayments: [0],
        deposit: { amount: 2850, heldAt: 'Separate savings account' },
      },
    ],
    expenses: [
      {
        monthsAgo: 20,
        day: 15,
        category: 'property_tax',
        amount: 84.5,
        note: 'Grundsteuer',
        interval: 'quarterly',
      },
      {
        monthsAgo: 20,
        day: 20,
        category: 'management_fees',
        amount: 165,
        note: 'Hausverwaltung',
        interval: 'quarterly',
      },
      { monthsAgo: 4, day: 9, category: 'repairs', amount: 428.9, note: 'New kitchen tap' },
    ],
  },
  {
    name: 'Garden flat',
    addressLabel: '14a Mill Lane, Leeds',
    currency: 'GBP',
    monthlyRent: 900,
    tenancies: [
      {
        tenantName: 'Tom Okafor',
        rent: 900,
        startMonthsAgo: 10,
        deposit: { amount: 1035, heldAt: 'Custodial deposit scheme' },
      },
    ],
    expenses: [
      { monthsAgo: 11, day: 21, category: 'utilities', amount: 58.2, note: 'Gas while vacant' },
      { monthsAgo: 6, day: 12, category: 'repairs', amount: 1180, note: 'Fence and gate' },
      { monthsAgo: 3, day: 2, category: 'insurance', amount: 204, note: 'Landlord insurance' },
    ],
  },
  {
    name: 'Studio, Canal Wharf',
    addressLabel: '3 Canal Wharf, Leeds',
    currency: 'GBP',
    monthlyRent: 715,
    tenancies: [
      {
        tenantName: 'Aoife Byrne',
        rent: 165,
        frequency: 'weekly',
        method: 'cash',
        startMonthsAgo: 3,
      },
    ],
    expenses: [{ monthsAgo: 4, day: 23, category: 'other', amount: 120, note: 'Deep clean' }],
  },
];
