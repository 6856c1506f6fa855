import fc from 'fast-check';
import {
  markMatches,
  searchTerm,
  searchWeek,
} from '@services/timetable/search';
import { dayNumber, snapshotOf } from '../support/snapshots';

const marked = (text, typed) =>
  markMatches(text, searchTerm(typed))
    .map(part => (part.matched ? `[${part.text}]` : part.text))
    .join('');

test.each([
  ['Ö3', 'o3', '[Ö3]'],
  ['Cafe\u0301 Ole\u0301', 'CAFÉ', '[Cafe\u0301] Ole\u0301'],
  ['Bjørn og Łukasz', ' rn og lu ', 'Bjø[rn og Łu]kasz'],
  ['Straße Eins', 'sse e', 'Stra[ße E]ins'],
  ['Straße', 'as', 'Str[aß]e'],
  ['Rock’n’Roll', "k'n", 'Roc[k’n]’Roll'],
  ["Rock'n'Roll", 'k’n', "Roc[k'n]'Roll"],
  ['İstanbul', 'is', '[İs]tanbul'],
  ['🎸 Banana', 'ana', '🎸 B[anana]'],
  ['C++ (live)', '+ (l', 'C+[+ (l]ive)'],
  ['ΟΔΟΣ', 'δοσ', 'Ο[ΔΟΣ]'],
])('%s is found by "%s" and marked as %s', async (name, typed, expected) => {
  const snapshot = await snapshotOf([{ name, day: 1, time: 600, length: 60 }]);
  expect(
    searchWeek(snapshot, dayNumber('2027-01-06'), searchTerm(typed)),
  ).toHaveLength(1);
  expect(marked(name, typed)).toBe(expected);
});

test.each(['', '   ', 'a', ' a ', 'ß', 'e\u0301', '🎸', '\u0301\u0301'])(
  '%j is too short to search for',
  typed => {
    expect(searchTerm(typed)).toBeNull();
  },
);

test('marking never changes the text', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: 'grapheme' }),
      (before, after) => {
        const text = `${before} ab ${after}`;
        const parts = markMatches(text, 'ab');
        expect(parts.map(part => part.text).join('')).toBe(text);
        expect(
          parts.some(part => part.matched && part.text.includes('ab')),
        ).toBe(true);
      },
    ),
    { seed: 15, numRuns: 500 },
  );
});
