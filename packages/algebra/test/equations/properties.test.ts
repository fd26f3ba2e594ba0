import { compound, parse, print, splitProse } from '@algebra-photo-solver/notation';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sameSolutions } from '../../src/check';
import { ALL_REALS } from '../../src/solving/rewrite';
import { printStep } from '../../src/steps/printStep';
import { workTask } from '../../src/toolkit';
import { STATEMENTS, SYSTEMS } from './arbitraries';
import { linesOf, read, solved } from './support';

const RUNS = { seed: 4, numRuns: 25 };
const METHODS = ['by factoring', 'use the quadratic formula', 'by completing the square'];

const asStatement = (line) =>
  'answer' in line ? parse(line === ALL_REALS ? 'x = x' : 'x = x + 1').tree : line;

/** Judged by the checker, which shares no rule with the steps. */
function expectSoundSteps(problem, note = '') {
  const [tree, task] = read(problem, note);
  let hasWidened = false;
  const expectSound = (step) => {
    step.substeps?.forEach(expectSound);
    hasWidened ||= step.effect === 'widens';
    if (step.effect === 'aside') return;
    // From then on a line may gain solutions, but it must still hold every true one.
    const line = asStatement(step.shown);
    const expected = hasWidened ? compound('or', [tree, line]) : tree;
    expect(sameSolutions(expected, line, task), `${problem} at ${printStep(step).math}`).toBe('right');
  };
  const { steps } = workTask(tree, task);
  steps.forEach(expectSound);
  expect(JSON.stringify(steps.map(printStep)).includes('may add false solutions')).toBe(hasWidened);
}

describe.each(Object.entries(STATEMENTS))('%s', (_, problems) => {
  it('keeps the solutions at each step and smaller step, unless it says that it may add some', () => {
    fc.assert(
      fc.property(problems, (problem) => expectSoundSteps(problem)),
      RUNS,
    );
  });

  it('gives a confirmed answer, in lines and sentences that can be typeset', () => {
    const expectReadable = ({ math, explanation }) => {
      expect(/^(No|All) /.test(math) || print(parse(math).tree) === math, math).toBe(true);
      const words = splitProse(explanation).filter((part) => part.kind === 'words');
      expect(words.map((part) => part.text).join(' '), explanation).not.toMatch(/[\^√=<>≤≥|]|\w\(/);
    };
    fc.assert(
      fc.property(problems, (problem) => solved(problem).steps.forEach(expectReadable)),
      RUNS,
    );
  });
});

it.each(METHODS)('keeps the solutions of a quadratic at each step %s', (note) => {
  fc.assert(
    fc.property(STATEMENTS.quadratic, (problem) => expectSoundSteps(problem, note)),
    RUNS,
  );
});

describe.each(Object.entries(SYSTEMS))('a %s system', (_, systems) => {
  it('has the same confirmed answer by either method', () => {
    const agree = (system) => {
      expect(solved(system, 'use substitution').finalAnswer).toBe(
        solved(system, 'use elimination').finalAnswer,
      );
    };
    fc.assert(fc.property(systems, agree), RUNS);
  });

  it('has only lines that its solution makes true', () => {
    const holdThroughout = (system, note) => {
      const { finalAnswer } = solved(system, note);
      fc.pre(finalAnswer.startsWith('x ='));
      const values = Object.fromEntries(
        finalAnswer
          .split(', ')
          .map((part) => part.split(' = '))
          .map(([name, text]) => [name, parse(text).tree]),
      );
      const task = { ...read(system)[1], values };
      for (const line of linesOf(system, note).flatMap((math) => math.split('; '))) {
        expect(sameSolutions(parse(line).tree, parse('0 = 0').tree, task), `${system} at ${line}`).toBe(
          'right',
        );
      }
    };
    fc.assert(
      fc.property(systems, fc.constantFrom('use substitution', 'use elimination'), holdThroughout),
      RUNS,
    );
  });
});
