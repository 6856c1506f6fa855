import {
  array,
  enums,
  integer,
  nullable,
  refine,
  size,
  string,
  type,
} from 'superstruct';
import { COLOR_THEMES, THEME_MODES } from '@customTypes/preferences';
import { DAY } from '@utils/wallClock';

/**
 * Raise this with any change below that older data would fail, and add a migration
 * and a frozen fixture. docs/architecture.md describes the format.
 */
export const FORMAT_VERSION = 1;

/** The stored fields of one slice, each with its rule. */
export type Fields = Record<string, { is(value: unknown): boolean }>;

const datetime = refine(
  string(),
  'datetime',
  value => !Number.isNaN(Date.parse(value)),
);

const show = type({
  id: string(),
  title: string(),
  djNames: array(string()),
  description: nullable(string()),
  genres: array(string()),
  sourceUrl: nullable(string()),
});

const slot = refine(
  type({
    id: string(),
    showId: string(),
    weekday: size(integer(), 1, 7),
    startMinute: size(integer(), 0, DAY - 1),
    endMinute: size(integer(), 1, DAY),
    timezone: string(),
    airingId: string(),
    rotation: type({ every: enums([1, 2, 4]), week: size(integer(), 0, 3) }),
    daysLate: size(integer(), 0, 2),
  }),
  'order',
  ({ startMinute, endMinute }) => startMinute < endMinute,
);

export const STORED_PREFERENCES: Fields = {
  themeMode: enums(THEME_MODES),
  colorTheme: enums(COLOR_THEMES),
  streamSourceId: nullable(string()),
  updatedAt: datetime,
};

export const STORED_SCHEDULE: Fields = {
  snapshot: type({
    fetchedAt: datetime,
    shows: array(show),
    slots: array(slot),
    // Never read back: the streams that play are the station file's.
    streams: array(),
    sourceVersion: nullable(string()),
    seasonFirstDay: nullable(integer()),
  }),
};
