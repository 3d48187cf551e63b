import type { ListName, RecordTypes } from '../../ledger/storage/snapshot';

/** A record that breaks a rule. `description` is a clause in the user's words. */
export type Fault = [listName: ListName, record: RecordTypes[ListName], description: string];

/** Each record whose key an earlier record has, paired with the first record of that key. */
export function* findDuplicates<Item>(
  records: readonly Item[],
  getKey: (record: Item) => string,
): Generator<[record: Item, firstRecord: Item]> {
  const firstRecords = new Map<string, Item>();
  for (const record of records) {
    const key = getKey(record);
    const firstRecord = firstRecords.get(key);
    if (firstRecord === undefined) firstRecords.set(key, record);
    else yield [record, firstRecord];
  }
}

export function hasEqualFields<Item>(first: Item, second: Item, keys: (keyof Item)[]): boolean {
  return keys.every((key) => first[key] === second[key]);
}

/** One field of each record, keyed by the record's id. */
export function indexField<Item extends { id: string }, Key extends keyof Item>(
  records: readonly Item[],
  key: Key,
): Map<string, Item[Key]> {
  return new Map(records.map((record) => [record.id, record[key]]));
}
