import { type SQL, sql } from 'drizzle-orm';
import { type AnySQLiteColumn, check, type CheckBuilder } from 'drizzle-orm/sqlite-core';

import { ALL_DATES } from '../../ledger/dates/dates';
import { MAX_NOTE_LENGTH } from '../../ledger/limits';
import { MAX_AMOUNT } from '../../ledger/money/money';

// Every check passes for NULL; `notNull()` decides whether a column may be empty.

export function checkDate(column: AnySQLiteColumn): CheckBuilder {
  const bounds = sql`${toLiteral(ALL_DATES.start)} and ${toLiteral(ALL_DATES.end)}`;
  // The modifier makes date() normalise its input, so that 30 February no longer equals itself.
  return check(
    `${column.name}_is_date`,
    sql`date(${column}, '+0 days') is ${column} and ${column} between ${bounds}`,
  );
}

export function checkInteger(column: AnySQLiteColumn, min: number, max: number): CheckBuilder {
  return check(
    `${column.name}_in_range`,
    sql`typeof(${column}) in ('integer', 'null') and ${column} between ${toLiteral(min)} and ${toLiteral(max)}`,
  );
}

export function checkPositiveAmount(column: AnySQLiteColumn): CheckBuilder {
  return checkInteger(column, 1, MAX_AMOUNT);
}

export function checkBoolean(column: AnySQLiteColumn): CheckBuilder {
  return check(`${column.name}_is_boolean`, sql`${column} in (0, 1)`);
}

export function checkEnum(column: AnySQLiteColumn & { enumValues: string[] }): CheckBuilder {
  const values = sql.join(column.enumValues.map(toLiteral), sql`, `);
  return check(`${column.name}_is_known`, sql`${column} in (${values})`);
}

export function checkLength(column: AnySQLiteColumn, maxLength = MAX_NOTE_LENGTH): CheckBuilder {
  return check(
    `${column.name}_length`,
    sql`length(${column}) between 1 and ${toLiteral(maxLength)}`,
  );
}

/** A CHECK constraint cannot hold bound parameters. Only constants are passed here. */
function toLiteral(constant: string | number): SQL {
  return sql.raw(typeof constant === 'number' ? String(constant) : `'${constant}'`);
}
