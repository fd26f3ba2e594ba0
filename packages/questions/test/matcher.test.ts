import { expect, it } from 'vitest';
import { Matcher } from '../src/vocabulary/matcher';
import { standIn } from '../src/vocabulary/slots';

it.each([
  ['roots?', 'root'],
  ['a?round', 'round'],
  ['(?:the |an? )?root', 'root'],
  ['(?:the |an? )?root', 'a root'],
  ['(?:[a-z]+ ){0,2}root', 'root'],
  ['(?:(?:x )?|y )axis', 'axis'],
  ['(?!the)(?=ro)root', 'root'],
  ['[xy] axis', 'y axis'],
  ['[a-z] axis', 'y axis'],
  ['root|root sum', 'root sum'],
  ['{count} roots', `${standIn('spelled')} roots`],
])('the index of openings lets %s match all of "%s"', (pattern, words) => {
  const matcher = new Matcher({ term: { says: [pattern] } });
  expect(matcher.longestAt(words, 0)).toEqual({ term: 'term', end: words.length });
});
