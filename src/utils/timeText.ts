import {
  DAY,
  dayOf,
  instantOf,
  localMinute,
  modulo,
  wallMinute,
  weekdayOf,
} from './wallClock';
import { WEEKDAYS } from './wording';

/** In wall minutes. */
interface Span {
  start: number;
  end: number;
}

export function weekdayText(weekday: number): string {
  return WEEKDAYS[weekday - 1] ?? '';
}

export function dayText(day: number): string {
  return weekdayText(weekdayOf(day));
}

function clockText(minute: number): string {
  const time = modulo(minute, DAY);
  return [Math.floor(time / 60), time % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

export function spanText({ start, end }: Span): string {
  return `${clockText(start)}–${clockText(end)}`;
}

/** A time, with its day unless that is today. */
export function startText(start: number, now: number): string {
  const days = dayOf(start) - dayOf(now);
  const time =
    days === 0
      ? clockText(start)
      : `${dayText(dayOf(start))} ${clockText(start)}`;
  return days >= 7 ? `${time}, in ${days} days` : time;
}

/** A station timeslot on the phone's clock, with days where they differ. Null when the clocks agree. */
export function localSpanText(span: Span, timezone: string): string | null {
  const [from, to] = [
    instantOf(span.start, timezone),
    instantOf(span.end, timezone),
  ];
  // Compared by instant, since a listed time inside a skipped hour is on neither clock.
  if (
    Number.isNaN(from + to) ||
    [from, to].every(at => localMinute(at) === wallMinute(at, timezone))
  ) {
    return null;
  }
  const [start, end] = [localMinute(from), localMinute(to)];
  const [first, last] = [dayOf(start), dayOf(end - 1)];
  if (first === dayOf(span.start) && last === dayOf(span.end - 1)) {
    return spanText({ start, end });
  }
  return first === last
    ? `${dayText(first)} ${spanText({ start, end })}`
    : `${dayText(first)} ${clockText(start)}–${dayText(last)} ${clockText(end)}`;
}
