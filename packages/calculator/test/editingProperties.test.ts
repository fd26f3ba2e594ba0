import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  calculate,
  isFinished,
  loadRow,
  newSession,
  placeCursor,
  press,
  preview,
  rowOf,
  speakEntry,
  typeCharacter,
  type Session,
} from '../src';
import { keysOf, resultOf, sketch } from './support/keys';

const KEYS = keysOf(
  '0 1 2 3 4 1 2 . + - × ÷ ^ ( ) π e √ ⁿ√ / mixed sin atan ln logBase abs scale tenTo ² % ans ← ← → ↑ ⌫ angle =',
);
const sessions = fc
  .array(fc.oneof({ arbitrary: fc.constantFrom(...KEYS), weight: 12 }, fc.nat(15)), {
    maxLength: 24,
    size: 'max',
  })
  .map((steps) =>
    steps.reduce<Session>(
      (session, step) => (typeof step === 'number' ? placeCursor(session, step) : press(session, step)),
      newSession('deg'),
    ),
  );

function forAll(check: (session: Session) => void, numRuns = 500) {
  fc.assert(fc.property(sessions, check), { seed: 11, numRuns });
}

/** The entry with its cursor at each stop in turn, as "move right" finds them. */
function stopsOf({ entry }: Session): Session[] {
  const stops = [placeCursor(loadRow(newSession('deg'), entry.row), 0)];
  for (;;) {
    const next = press(stops[stops.length - 1], 'right');
    if (next.entry.cursor < stops.length) return stops;
    stops.push(next);
  }
}

/** The digits and signs on each side of the cursor, without those that a box or a bracket brings. */
function sides(session: Session): string[] {
  const drawn = sketch(session).replace(/«.*?»/g, 'A');
  return drawn.split(/[|■]/).map((side) => side.replace(/[^\dA.+−÷π%]/g, ''));
}

test('every move changes where the cursor is drawn, and nothing else', () => {
  forAll((session) => {
    const drawings = stopsOf(session).map(sketch);
    expect(new Set(drawings).size).toBe(drawings.length);
    for (const drawing of drawings) expect(drawing.match(/[|■]/g)).toHaveLength(1);
    expect(new Set(drawings.map((drawing) => drawing.replace('|', '').replace('■', '□'))).size).toBe(1);
  });
});

test('a typed digit appears at the cursor, and backspace takes it away again', () => {
  forAll((session) => {
    for (const stop of stopsOf(session)) {
      const [before, after] = sides(stop);
      const typed = press(stop, '7');
      expect(sketch(typed)).toMatch(/7\)?\|/);
      expect(sides(typed)).toEqual([`${before}7`, after]);
      expect(sketch(press(typed, 'backspace'))).toBe(sketch(stop));
    }
  }, 250);
});

test('backspace removes only what is drawn just before the cursor, and in the end all of that', () => {
  forAll((session) => {
    for (const stop of stopsOf(session)) {
      const [[before, after], erased] = [sides(stop), press(stop, 'backspace')];
      expect([
        [before, after],
        [before.slice(0, -1), after],
      ]).toContainEqual(sides(erased));
      if (stop.entry.cursor > 0) expect(sketch(erased)).not.toBe(sketch(stop));
    }
    let erased = placeCursor(session, Infinity);
    for (let left = erased.entry.cursor; left > 0; left -= 1) erased = press(erased, 'backspace');
    expect(sketch(erased)).toBe('|');
  }, 250);
});

test('nothing throws, and what is taped gives the same result again, as boxes and as text', () => {
  forAll((session) => {
    preview(session.entry.row, session.angle, 'decimal');
    speakEntry(session.entry.row);
    const done = press(session, '=');
    if (!isFinished(done)) return;
    const { row, expression, angle, calculation } = done.outcome!;
    for (const reloaded of [JSON.parse(JSON.stringify(row)), rowOf(expression)]) {
      expect(resultOf(loadRow(newSession(angle), reloaded, angle))).toBe(calculation.decimal);
    }
  }, 1500);
});

test('a calculation keyed as it is written gives what the text gives', () => {
  const { sum } = fc.letrec<Record<string, string>>((tie) => {
    const joined = (part: string, signs: string[]) =>
      fc
        .tuple(tie(part), fc.array(fc.tuple(fc.constantFrom(...signs), tie(part)), { maxLength: 2 }))
        .map(([first, rest]) => first + rest.flat().join(''));
    const wrapped = fc.tuple(fc.constantFrom('(', '√(', 'sin(', 'abs(', '(-'), tie('sum'));
    return {
      sum: joined('factor', ['+', '-', '×', '÷', '×-', '--']),
      factor: fc
        .tuple(
          tie('atom'),
          fc.constantFrom('', '', '^2', '^-1', '/3', '/2^2', '/(1+4)', 'π', '^2√5', '%', '/2/5'),
        )
        .map((parts) => parts.join('')),
      atom: fc.oneof(
        { maxDepth: 2 },
        fc.constantFrom('2', '7', '1.5', '12', 'π'),
        wrapped.map(([open, inside]) => `${open}${inside})`),
      ),
    };
  });
  fc.assert(
    fc.property(sum, (text) => {
      const typed = [...text].reduce((session, key) => typeCharacter(session, key)!, newSession('deg'));
      expect(resultOf(typed)).toBe(calculate(text, 'deg').decimal);
    }),
    { seed: 5, numRuns: 150 },
  );
});
