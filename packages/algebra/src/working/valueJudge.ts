import { toText } from '../steps/fromText';
import {
  type Expression,
  isExpression,
  nodesOf,
  parse,
  print,
  type Statement,
} from '@algebra-photo-solver/notation';
import { sameSolutions, sameValue } from '../check';
import { Decline } from '../core/decline';
import { hasVariable, keyOf } from '../core/shape';
import { involves } from '../solving/line';
import { workStatement } from '../workStatement';
import { workExpression } from '../topics/expressions/workExpression';
import type { Task, Verdict, Worked } from '../types';
import type { Judge } from './judge';
import { slipsFrom } from './slips';

interface Kind {
  readonly agree: (a: Statement, b: Statement) => Verdict;
  readonly work: (line: Statement) => Worked;
  readonly isFinished: (line: Statement) => boolean;
  readonly mismatch: string;
}

function judgeBy({ agree, work, isFinished, mismatch }: Kind, lines: readonly Statement[]): Judge {
  const lineAt = (place: number): Statement => lines[place] as Statement;
  return {
    faultIn(place) {
      const [before, line] = [lineAt(place - 1), lineAt(place)];
      const verdict = agree(before, line);
      if (verdict === 'unknown')
        throw new Decline(
          'unsupported',
          `I cannot tell whether ${print(line)} follows from the line before.`,
        );
      if (verdict === 'right') return null;
      return slipsFrom(before).find(({ result }) => agree(result, line) === 'right')?.message ?? mismatch;
    },
    isFinished: () => isFinished(lineAt(lines.length - 1)),
    continueFrom: (place) => work(lineAt(place)).steps,
    finalAnswer: work(lineAt(0)).finalAnswer,
  };
}

/** Marks an expression that is rewritten line by line. */
export function expressionJudge(lines: readonly Expression[], task: Task): Judge {
  const work = (line: Statement): Worked => toText(workExpression(line as Expression, task));
  const answer = parse(work(lines[0] as Expression).finalAnswer, { imaginary: task.complex });
  // Any decimal or excluded value comes after the exact answer.
  const [exact] = answer.ok ? nodesOf(answer.tree) : [];
  return judgeBy(
    {
      agree: (a, b) => (isExpression(a) && isExpression(b) ? sameValue(a, b, task) : 'unknown'),
      work,
      isFinished: (line) => isExpression(line) && exact !== undefined && keyOf(line) === keyOf(exact),
      mismatch: 'It does not have the same value as the line before',
    },
    lines,
  );
}

/** Marks a formula that is rearranged for the letter that stands alone in its last line. */
export function formulaJudge(lines: readonly Statement[], given: Task): Judge {
  const last = lines[lines.length - 1];
  const [alone, value] = last?.kind === 'relation' ? last.sides : [];
  const isSolved = alone?.kind === 'variable' && value !== undefined && !involves(value, alone.name);
  const unknown = given.unknown ?? (isSolved && hasVariable(value) ? alone.name : null);
  if (unknown === null) {
    throw new Decline(
      'unsupported',
      'I can check working in one unknown, or a formula that is being solved for one letter.',
    );
  }
  const task = { ...given, unknown };
  return judgeBy(
    {
      agree: (a, b) => sameSolutions(a, b, task),
      work: (line) => toText(workStatement(line, task)),
      isFinished: () => isSolved && alone.name === unknown,
      mismatch: `It does not give the same ${unknown} as the line before`,
    },
    lines,
  );
}
