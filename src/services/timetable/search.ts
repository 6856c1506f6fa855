import { weakMapMemoize } from '@reduxjs/toolkit';
import type { ScheduleSnapshot, Show } from '@customTypes/schedule';
import { weekOf } from '@utils/wallClock';
import { hasShow, rowsForDay, type ShowRow } from './rows';

const SHORTEST_QUERY = 2;

/** Letters and punctuation that Unicode does not decompose into what a keyboard types. */
const PLAIN_FORMS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
};

function fold(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/[^ -~]/g, letter => PLAIN_FORMS[letter] ?? letter);
}

/** What to look for, or null when too little has been typed. */
export function searchTerm(typed: string): string | null {
  const query = typed.trim().replace(/\s+/g, ' ').normalize('NFC');
  return ([...query].length >= SHORTEST_QUERY && fold(query)) || null;
}

const searchedText = weakMapMemoize((show: Show): string[] =>
  [show.title, ...show.djNames].map(fold),
);

export interface DayMatches {
  day: number;
  rows: ShowRow[];
}

/** The matching rows of the week that holds `today`, by day. */
export function searchWeek(
  snapshot: ScheduleSnapshot,
  today: number,
  term: string,
): DayMatches[] {
  return weekOf(today)
    .map(day => ({
      day,
      rows: rowsForDay(snapshot, day)
        .filter(hasShow)
        .filter(row =>
          searchedText(row.airing.show).some(text => text.includes(term)),
        ),
    }))
    .filter(({ rows }) => rows.length > 0);
}

export interface TextPart {
  text: string;
  matched: boolean;
}

/** Splits text into what matched and what did not. A letter that matched in part is marked whole. */
export function markMatches(text: string, term: string): TextPart[] {
  const letters = text.match(/\P{M}\p{M}*|\p{M}+/gu) ?? [];
  const folded = letters.map(fold);
  const letterAt = folded.flatMap((form, index) =>
    new Array<number>(form.length).fill(index),
  );
  const whole = folded.join('');

  const hits = new Set<number>();
  for (
    let at = whole.indexOf(term);
    at >= 0;
    at = whole.indexOf(term, at + 1)
  ) {
    letterAt.slice(at, at + term.length).forEach(index => hits.add(index));
  }

  const parts: TextPart[] = [];
  letters.forEach((letter, index) => {
    const last = parts[parts.length - 1];
    if (last?.matched === hits.has(index)) {
      last.text += letter;
    } else {
      parts.push({ text: letter, matched: hits.has(index) });
    }
  });
  return parts;
}
