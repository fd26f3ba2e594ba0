import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { hintFor, oneLikeThis, solve, startAttempt, tryLine } from '../../src';
import { STATEMENTS, SYSTEMS } from '../equations/arbitraries';
import { expressions } from '../expressions/arbitraries';

const after = (problem, note, ...lines) =>
  lines.reduce((attempt, line) => tryLine(attempt, line).attempt, startAttempt(problem, note));

function followHints(start) {
  let attempt = start;
  while (!attempt.isFinished) {
    const { nudge, rule, step } = hintFor(attempt);
    const tried = tryLine(attempt, step.math);
    expect([step.math, tried.mark, nudge !== '', rule !== '']).toEqual([step.math, 'right', true, true]);
    attempt = tried.attempt;
    expect(attempt.lines.length).toBeLessThan(70);
  }
  return attempt;
}

describe('Try it myself', () => {
  it.each([
    ['2x+3=11', '', ['x+1.5=5.5', 'x=8/2', 'x=4']],
    ['x^2-5x+6=0', '', ['(x-2)(x-3)=0', 'x=3', 'x=2']],
    ['sqrt(x+2)=x', '', ['x+2=x^2', 'x=2 or x=-1', 'x=2']],
    ['x^2-2x-1=0', '', ['x=(2±sqrt(8))/2', 'x=1±sqrt(2)']],
    ['x^2=2', 'round to 2 decimal places', ['x=±sqrt(2)', 'x=±1.41']],
    ['5281', 'round to the nearest hundred', ['5300']],
    ['1-2x>=7', '', ['-6>=2x', '-3>=x']],
    ['x+y=10; x-y=2', '', ['2y=8', 'y=4', 'x=6']],
    ['2(x+3)+x', '', ['2x+6+x', '6+3x']],
    ['x^2-9', '', ['-9+x^2', '(x+3)(x-3)']],
    ['x^4-16', 'factor', ['(x^2-4)(x^2+4)', '(x-2)(x+2)(x^2+4)']],
    ['((-2)/q)^3', 'simplify', ['(-2/q)^3', '-8/q^3']],
    ['1/2+1/4', '', ['4/8+2/8', '6/8', '3/4']],
    ['3x+2y=6', 'solve for y', ['2y=6-3x', 'y=3-1.5x']],
  ])('%s (%s) ends only at the last of %j', (problem, note, lines) => {
    const attempts = lines.map((_, at) => after(problem, note, ...lines.slice(0, at + 1)));
    expect(attempts.map(({ isFinished }) => isFinished)).toEqual(lines.map((line) => line === lines.at(-1)));
    expect(attempts.at(-1).lines).toEqual(lines);
  });

  it('names a slip without giving the answer away, and lets the line be tried again', () => {
    const start = startAttempt('3(x+2)=12', '');
    const { mark, remark, attempt } = tryLine(start, '3x+2=12');
    expect([mark, attempt]).toEqual(['slip', start]);
    expect(remark).toContain('not distributed');
    expect(tryLine(attempt, '3x+6=12').mark).toBe('right');
  });

  it.each([
    ['x^2=9', '', 'x=3', 'another case'],
    ['1/2+1/3', '', '10/12', 'finished form'],
    ['2x^2-18', 'factor', '2(x^2-9)', 'factored further'],
    ['x/3+1/2=5/6', '', '2x+1=5', '1/2 was not multiplied by 6'],
  ])('after %s (%s), says of %s: %s', (problem, note, line, words) => {
    expect(tryLine(startAttempt(problem, note), line).remark).toContain(words);
  });

  it("gives its hint from the student's own line", () => {
    const hint = hintFor(after('3(x+2)=12', '', '6x+12=24'));
    expect([hint.nudge, hint.step.math]).toEqual([expect.stringContaining('12'), '6x = 12']);
  });

  it.each([
    [['3x-6=2x+5'], 'both sides'],
    [['x/2+x/3=10'], 'denominators'],
    [['abs(2x-1)=5', '2x-1=5', 'x=3'], 'another case'],
  ])('nudges %j towards "%s"', ([problem, ...lines], words) => {
    expect(hintFor(after(problem, '', ...lines)).nudge).toContain(words);
  });

  it('keeps different numbers different in "One like this"', () => {
    const problems = Array.from({ length: 12 }, (_, seed) => oneLikeThis('x/2+x/3=10', '', seed).problem);
    expect(problems.filter((problem) => /x\/(\d+) \+ x\/\1\b/.test(problem))).toEqual([]);
  });

  it.each([
    ['3/4', 'simplify'],
    ['A train goes far.', ''],
    ['(1+', ''],
    ['x^3=5x+1', ''],
  ])('is not offered for %s', (problem, note) => {
    expect(startAttempt(problem, note)).toBeNull();
  });

  it('judges any text without throwing', () => {
    const piece = fc.constantFrom(
      ...'x y u 0 1 2 0.5 + - / ^ ( ) [ ] { } | = < , ; ± ≈ ≠ i √ ln ∞ or and'.split(' '),
      ' ',
    );
    const starts = ['x^2=2', 'abs(x)<1', '1/2+1/3', 'x/(2x)', 'x+y=1;x=y', 'sqrt(x)=x'].map((each) =>
      startAttempt(each, ''),
    );
    const line = fc.array(piece, { maxLength: 7 }).map((pieces) => pieces.join(''));
    const isJudged = (start, first, second) => {
      const { attempt } = tryLine(tryLine(start, first).attempt, second);
      expect(hintFor(attempt).step.math).not.toBe('');
    };
    fc.assert(fc.property(fc.constantFrom(...starts), line, line, isJudged), { seed: 5, numRuns: 1500 });
  });
});

describe.each(Object.entries({ ...STATEMENTS, ...SYSTEMS, expression: expressions(2) }))(
  '%s',
  (_, problems) => {
    const offered = problems.filter((problem) => startAttempt(problem, '') !== null);

    it('the hints alone lead to the answer', () => {
      const isReached = (problem) => followHints(startAttempt(problem, '')).isFinished;
      fc.assert(fc.property(offered, isReached), { seed: 17, numRuns: 12 });
    });

    it('no step of our own is called a slip', () => {
      const slipIn = (problem) =>
        solve(problem, '').steps.reduce(
          ({ attempt, slips }, { math }) => {
            const tried = tryLine(attempt, math);
            return { attempt: tried.attempt, slips: tried.mark === 'slip' ? [...slips, math] : slips };
          },
          { attempt: startAttempt(problem, ''), slips: [] },
        ).slips;
      fc.assert(
        fc.property(offered, (problem) => void expect(slipIn(problem)).toEqual([])),
        { seed: 19, numRuns: 12 },
      );
    });

    it('"One like this" is fresh, of the same kind, and solved', () => {
      const isSolved = (problem, seed) => {
        const fresh = oneLikeThis(problem, '', seed);
        fc.pre(fresh !== null);
        expect(fresh.problem).not.toBe(startAttempt(problem, '').problem);
        expect(solve(fresh.problem, fresh.note)).toMatchObject({
          checked: 'answer',
          title: solve(problem, '').title,
        });
        followHints(startAttempt(fresh.problem, fresh.note));
      };
      fc.assert(fc.property(offered, fc.nat(1000), isSolved), { seed: 23, numRuns: 4 });
    });
  },
);

it.each(['LCD = 7', 'LCD = 24', 'LCD = 0', 'divide by 0'])('gives no tick to "%s"', (remark) => {
  expect(tryLine(startAttempt('x/3+x/4=7', ''), remark).mark).toBe('unsure');
});
