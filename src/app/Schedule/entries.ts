import type { ScheduleSnapshot } from '@customTypes/schedule';
import { hasShow, rowsForDay, type Row } from '@services/timetable/rows';
import { searchWeek } from '@services/timetable/search';

/** One item of the list. */
export type ListEntry = { key: string } & (
  | { kind: 'row'; row: Row }
  | { kind: 'heading' | 'emptyDay'; day: number }
  | { kind: 'noMatch' }
);

function rowEntry(row: Row): ListEntry {
  return { key: `row ${row.start}`, kind: 'row', row };
}

export function dayEntries(
  snapshot: ScheduleSnapshot,
  day: number,
): ListEntry[] {
  const rows = rowsForDay(snapshot, day);
  return rows.some(hasShow)
    ? rows.map(rowEntry)
    : [{ key: 'empty', kind: 'emptyDay', day }];
}

export function searchEntries(
  snapshot: ScheduleSnapshot,
  today: number,
  term: string,
): ListEntry[] {
  const entries = searchWeek(snapshot, today, term).flatMap(
    ({ day, rows }): ListEntry[] => [
      { key: `day ${day}`, kind: 'heading', day },
      ...rows.map(rowEntry),
    ],
  );
  return entries.length > 0 ? entries : [{ key: 'none', kind: 'noMatch' }];
}
