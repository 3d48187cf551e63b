import { compareDates, getLocalInstant, type IsoDate } from '../dates/dates';
import { listGroups, type NonEmptyArray } from '../group-by';
import type { Settings } from '../records';
import { isScheduledRent } from '../tenancies/lease';
import { getRenewalNoticeDate, type LastRentCharge } from '../tenancies/renewal';
import { type AssessedCharge, getOverdueDate, isUnpaid } from './charge-status';

/** In the device's time zone. */
export const REMINDER_HOUR = 9;
/** iOS keeps only 64 pending notifications. */
const MAX_PENDING_REMINDERS = 59;

const REMINDER_TARGETS = ['Dashboard', 'Arrears'] as const;

/** The screen that a tap opens. */
export type ReminderTarget = (typeof REMINDER_TARGETS)[number];

export interface Reminder {
  /** Reminders with equal ids have the same time and content. */
  id: string;
  deliverAt: Date;
  title: string;
  body: string;
  target: ReminderTarget;
}

interface ReminderSources {
  charges: readonly AssessedCharge[];
  /** The schedules of the tenancies that have no end date. */
  schedules: readonly { rolling: boolean; lastCharge: LastRentCharge }[];
  settings: Pick<Settings, 'graceDays'>;
}

// The lock screen shows these texts, so they are constants: no name or amount can reach them.
const EVENT_TYPES = {
  overdue: { title: 'Rent is overdue', prompt: 'Tap to see who owes what', target: 'Arrears' },
  due: {
    title: 'Rent is due today',
    prompt: 'Tap to record what has come in',
    target: 'Dashboard',
  },
  renewal: {
    title: 'A rent schedule is about to run out',
    prompt: 'Tap to extend it',
    target: 'Dashboard',
  },
} as const;

interface LedgerEvent {
  type: keyof typeof EVENT_TYPES;
  date: IsoDate;
}

/** The next reminders after `now`, earliest first, with at most one for each date. */
export function planReminders(sources: ReminderSources, now: Date): Reminder[] {
  return listGroups(listEvents(sources), (event) => event.date)
    .sort(([first], [second]) => compareDates(first.date, second.date))
    .map(createReminder)
    .filter((reminder) => reminder.deliverAt > now)
    .slice(0, MAX_PENDING_REMINDERS);
}

export function isReminderTarget(value: unknown): value is ReminderTarget {
  return REMINDER_TARGETS.some((target) => target === value);
}

/** Ordered by urgency, with at most one event of a type for each date. */
function listEvents({ charges, schedules, settings }: ReminderSources): LedgerEvent[] {
  const unpaidRent = charges.filter((charge) => isScheduledRent(charge) && isUnpaid(charge));
  const dueEvents = createEvents(
    'due',
    unpaidRent.map((charge) => charge.dueDate),
  );
  const overdueDates = dueEvents.map(({ date }) => getOverdueDate(date, settings));
  const renewalDates = schedules
    .filter(({ rolling }) => !rolling)
    .map(({ lastCharge }) => getRenewalNoticeDate(lastCharge));
  return [
    ...createEvents('overdue', overdueDates),
    ...dueEvents,
    ...createEvents('renewal', renewalDates),
  ];
}

function createEvents(type: LedgerEvent['type'], dates: readonly IsoDate[]): LedgerEvent[] {
  return [...new Set(dates)].map((date) => ({ type, date }));
}

/** The first of one date's `events` sets the title and the target; the body lists the others. */
function createReminder(events: NonEmptyArray<LedgerEvent>): Reminder {
  const [firstEvent, ...otherEvents] = events;
  const { title, prompt, target } = EVENT_TYPES[firstEvent.type];
  const deliverAt = getLocalInstant(firstEvent.date, REMINDER_HOUR);
  const sentences = [...otherEvents.map(({ type }) => EVENT_TYPES[type].title), prompt];
  return {
    id: [deliverAt.getTime(), ...events.map(({ type }) => type)].join('-'),
    deliverAt,
    title,
    body: `${sentences.join('. ')}.`,
    target,
  };
}
