import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import { createStore } from 'zustand/vanilla';

import { type AccountStorage, writeServerCopy } from './accountStorage';
import type { JsonStorage } from './jsonStorage';
import type { LogEntryRead } from '../api/generated';
import { addCalendarDays, type CalendarDate, listDates, toCalendarDate } from '../domain/dates';
import type { ListChange } from '../domain/listChanges';
import { applyChangesToDay, applyChangeToDay, type LogDays } from '../domain/logDays';

/** Android gives AsyncStorage 6 MB in all, so older days are fetched on demand and kept in memory only. */
const STORED_DAY_COUNT = 90;

type FetchEntries = (startDate: CalendarDate, endDate: CalendarDate) => Promise<LogEntryRead[]>;

function getEarliestStoredDate(): CalendarDate {
  return addCalendarDays(toCalendarDate(new Date()), -STORED_DAY_COUNT);
}

/** The log as the server last confirmed it. The app shows it with the write queue's changes applied. */
export class LogStore {
  readonly store = createStore<{ days: LogDays }>(() => ({ days: {} }));
  private readonly storage: JsonStorage;
  /** For each fetch in flight, the changes confirmed since it started, which its response may lack. */
  private readonly changesPerFetch = new Set<ListChange<LogEntryRead>[]>();

  constructor(
    storage: AccountStorage,
    private readonly fetchEntries: FetchEntries,
  ) {
    this.storage = storage.cache.createScope('log');
  }

  async loadDays(): Promise<void> {
    const days = await this.storage.readAllValues<LogEntryRead[]>();
    const earliestDate = getEarliestStoredDate();
    const expiredDates = Object.keys(days).filter((date) => date < earliestDate);
    await Promise.all(expiredDates.map((date) => this.storage.removeValue(date)));
    this.store.setState({ days });
  }

  async refreshDays(startDate: CalendarDate, endDate: CalendarDate): Promise<void> {
    const laterChanges: ListChange<LogEntryRead>[] = [];
    this.changesPerFetch.add(laterChanges);
    try {
      const entries = await this.fetchEntries(startDate, endDate);
      const days: LogDays = {};
      for (const date of listDates(startDate, endDate)) {
        const dayEntries = entries.filter((entry) => entry.date === date);
        days[date] = applyChangesToDay(date, dayEntries, laterChanges);
      }
      await this.saveDays(days);
    } finally {
      this.changesPerFetch.delete(laterChanges);
    }
  }

  async applyConfirmedChange(change: ListChange<LogEntryRead>): Promise<void> {
    this.changesPerFetch.forEach((changes) => changes.push(change));
    const targetDay: LogDays = change.item ? { [change.item.date]: [] } : {};
    const days = { ...targetDay, ...this.store.getState().days };
    await this.saveDays(mapValues(days, (entries, date) => applyChangeToDay(date, entries, change)));
  }

  private async saveDays(days: LogDays): Promise<void> {
    const currentDays = this.store.getState().days;
    const changedDays = pickBy(days, (entries, date) => !isEqual(entries, currentDays[date]));
    this.store.setState({ days: { ...currentDays, ...changedDays } });

    const earliestDate = getEarliestStoredDate();
    const storedDates = Object.keys(changedDays).filter((date) => date >= earliestDate);
    await Promise.all(storedDates.map((date) => writeServerCopy(this.storage, date, changedDays[date])));
  }
}
