import groupBy from 'lodash/groupBy';
import uniqBy from 'lodash/uniqBy';

import { isValueUnknown, sumIntake } from './intake';
import type { NutrientCode } from './nutrients';
import type { LogEntryRead } from '../api/generated';

const TOP_SOURCE_COUNT = 5;

/** All entries of one food or supplement. `entry` is the first of them, and `share` is of the total intake. */
type NutrientSource = { entry: LogEntryRead; amount: number; share: number };

function getSourceKey(entry: LogEntryRead): string {
  return entry.foodId ?? entry.supplementId ?? entry.name;
}

export function listTopSources(entries: LogEntryRead[], code: NutrientCode): NutrientSource[] {
  const totalAmount = sumIntake(entries, code);
  return Object.values(groupBy(entries, getSourceKey))
    .map((sourceEntries) => ({ entry: sourceEntries[0], amount: sumIntake(sourceEntries, code) }))
    .filter(({ amount }) => amount > 0)
    .sort((first, second) => second.amount - first.amount)
    .slice(0, TOP_SOURCE_COUNT)
    .map((source) => ({ ...source, share: source.amount / totalAmount }));
}

/** Returns one entry for each food that has no value for `code`. */
export function listFoodsWithoutValue(entries: LogEntryRead[], code: NutrientCode): LogEntryRead[] {
  return uniqBy(
    entries.filter((entry) => isValueUnknown(entry, code)),
    getSourceKey,
  );
}
