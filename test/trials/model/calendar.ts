const DAY_MS = 86_400_000;

export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Clamps the day to the end of a shorter month. */
export function addMonths(date, monthCount) {
  const [year, month, day] = date.split('-').map(Number);
  const sameDay = Date.UTC(year, month - 1 + monthCount, day);
  const lastDay = Date.UTC(year, month + monthCount, 0);
  return new Date(Math.min(sameDay, lastDay)).toISOString().slice(0, 10);
}

export function formatDate(year, month, day) {
  return new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10);
}
