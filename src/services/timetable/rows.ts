import { weakMapMemoize } from '@reduxjs/toolkit';
import type { ScheduleSnapshot } from '@customTypes/schedule';
import { DAY } from '@utils/wallClock';
import { airingsStartingOn, type Airing } from './airings';

/** A stretch of wall minutes with one show, or with none. */
export interface Row {
  airing: Airing | null;
  start: number;
  end: number;
}

export type ShowRow = Row & { airing: Airing };

export function hasShow(row: Row): row is ShowRow {
  return row.airing !== null;
}

export function covers(row: Row, minute: number): boolean {
  return row.start <= minute && minute < row.end;
}

/**
 * The day from midnight to midnight, gaps included. Where shows overlap the later start
 * wins, then the shorter, then the first listed; the loser resumes if it lasts longer.
 */
export const rowsForDay = weakMapMemoize(
  (snapshot: ScheduleSnapshot, day: number): Row[] => {
    const weakestFirst = [-1, 0]
      .flatMap(offset =>
        airingsStartingOn(snapshot, day + offset).map((airing, order) => ({
          airing,
          order,
          from: offset * DAY + airing.startMinute,
        })),
      )
      .sort(
        (a, b) =>
          a.from - b.from ||
          b.airing.length - a.airing.length ||
          b.order - a.order,
      );

    const owners = new Array<Airing | null>(DAY).fill(null);
    for (const { airing, from } of weakestFirst) {
      owners.fill(airing, Math.max(from, 0), Math.max(from + airing.length, 0));
    }

    const rows: Row[] = [];
    owners.forEach((airing, minute) => {
      const last = rows[rows.length - 1];
      if (last?.airing === airing) {
        last.end += 1;
      } else {
        rows.push({
          airing,
          start: day * DAY + minute,
          end: day * DAY + minute + 1,
        });
      }
    });
    return rows;
  },
);
