import type { ScheduleSnapshot } from '@customTypes/schedule';
import { dayOf } from '@utils/wallClock';
import { covers, hasShow, rowsForDay, type Row, type ShowRow } from './rows';

export interface WhatsOn {
  current: ShowRow | null;
  next: ShowRow | null;
}

/** The longest rotation: within this, anything that ever airs does. */
const DAYS_AHEAD = 28;

function rowAt(snapshot: ScheduleSnapshot, minute: number): Row | undefined {
  return rowsForDay(snapshot, dayOf(minute)).find(row => covers(row, minute));
}

/** Joins a row to its other half across midnight. */
function joinHalves(snapshot: ScheduleSnapshot, row: ShowRow): ShowRow {
  const before = rowAt(snapshot, row.start - 1);
  const after = rowAt(snapshot, row.end);
  return {
    airing: row.airing,
    start: before?.airing === row.airing ? before.start : row.start,
    end: after?.airing === row.airing ? after.end : row.end,
  };
}

function firstShowFrom(
  snapshot: ScheduleSnapshot,
  minute: number,
): ShowRow | null {
  for (let ahead = 0; ahead <= DAYS_AHEAD; ahead++) {
    const row = rowsForDay(snapshot, dayOf(minute) + ahead)
      .filter(hasShow)
      .find(each => each.start >= minute);
    if (row) {
      return joinHalves(snapshot, row);
    }
  }
  return null;
}

export function whatsOn(snapshot: ScheduleSnapshot, minute: number): WhatsOn {
  const row = rowAt(snapshot, minute);
  const current = row && hasShow(row) ? joinHalves(snapshot, row) : null;
  return { current, next: firstShowFrom(snapshot, current?.end ?? minute) };
}

export interface Progress {
  fraction: number;
  elapsed: number;
  remaining: number;
}

export function progressOf({ start, end }: Row, minute: number): Progress {
  const length = end - start;
  const elapsed = Math.min(Math.max(minute - start, 0), length);
  return { fraction: elapsed / length, elapsed, remaining: length - elapsed };
}
