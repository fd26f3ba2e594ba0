import {
  apply,
  childrenOf,
  compound,
  type Expression,
  negate,
  number,
  relation,
  sum,
  variable,
} from '@algebra-photo-solver/notation';
import type { Answer } from '../../answers/answer';
import { wordAnswer } from '../../answers/values';
import { allOf, isWord, ofKind, rightIf, sameValue } from '../../check/kit';
import { Atoms, toRatio } from '../../core/convert';
import { Decline, unlessDeclined } from '../../core/decline';
import { chain, type Found, summary } from '../../plane/maths';
import { aside } from '../../steps/step';
import { rationalOf, realSign, simplified, simplify, substitute } from '../../toolkit';
import type { Exercise } from '../topic';
import { PROPERTIES } from './propertyRules';
import { nameOf, type Subject } from './subject';

export type Parity = 'even' | 'odd' | 'neither';

const RADIANS = { radians: true };
const TRIED = [1, 2, 3, 5, 10, 100].map((size) => number(size));
const ODD_FUNCTIONS = ['sin', 'tan', 'csc', 'cot', 'asin', 'atan'];

/** 1 where -x leaves a part as it is, -1 where it only changes its sign, and 0 where its shape does not tell. */
function signChange(node: Expression): number {
  if (node.kind === 'variable') return -1;
  const parts = childrenOf(node).map(signChange);
  const [first = 1] = parts;
  if (parts.every((part) => part === 1)) return 1;
  switch (node.kind) {
    case 'sum':
      return parts.every((part) => part === first) ? first : 0;
    case 'negate':
    case 'product':
    case 'fraction':
    case 'divide':
      return parts.reduce((a, b) => a * b);
    case 'call':
      return ODD_FUNCTIONS.includes(node.name)
        ? first
        : ['abs', 'cos', 'sec'].includes(node.name)
          ? first * first
          : 0;
    case 'root':
      return node.index && (rationalOf(node.index)?.numerator ?? 0n) % 2n === 1n
        ? signChange(node.radicand)
        : 0;
    case 'power': {
      const exponent = rationalOf(node.exponent);
      if (!exponent || exponent.denominator % 2n === 0n) return 0;
      return exponent.numerator % 2n === 0n ? first * first : first;
    }
    default:
      return 0;
  }
}

function cancels(terms: readonly Expression[]): boolean {
  return toRatio(simplified(sum(terms), RADIANS), new Atoms())?.numerator.isZero() ?? false;
}

/** Inputs at which f(-x) is not f(x), and not -f(x). */
function counterexample(subject: Subject): Found<Parity> | null {
  const { formula, letter } = subject;
  const call = (input: Expression): Expression => apply(nameOf(subject), [input]);
  for (const input of TRIED) {
    const inputs = [input, negate(input)];
    const [here, there] = inputs.map((each) =>
      unlessDeclined(() => simplified(substitute(formula, { [letter]: each }), RADIANS)),
    );
    const lone = here ?? there;
    if (lone && !(here && there)) {
      const [defined, missing] = (here ? inputs : inputs.reverse()).map(call) as [Expression, Expression];
      return {
        steps: [aside(PROPERTIES.lopsided, relation(defined, '=', lone), defined, missing)],
        value: 'neither',
      };
    }
    if (!here || !there || !realSign(sum([here, there])) || !realSign(sum([here, negate(there)]))) continue;
    const shown = compound('and', [
      relation(call(input), '=', here),
      relation(call(negate(input)), '=', there),
    ]);
    return { steps: [aside(PROPERTIES.neither, shown)], value: 'neither' };
  }
  return null;
}

function parityOf(subject: Subject): Found<Parity> {
  const { formula, letter } = subject;
  const x = variable(letter);
  const [own, mirrored] = [x, negate(x)].map((input) => apply(nameOf(subject), [input])) as [
    Expression,
    Expression,
  ];
  const filled = substitute(formula, { [letter]: negate(x) });
  const { steps, result } = simplify(filled, RADIANS);
  const first = summary(PROPERTIES.mirror, chain(mirrored, filled, result), steps, x, negate(x));
  const example = counterexample(subject);
  if (example) return { ...example, steps: [first, ...example.steps] };
  const change = signChange(formula);
  const isEven = change === 1 || cancels([result, negate(formula)]);
  const isOdd = change === -1 || cancels([result, formula]);
  if (isEven === isOdd)
    throw new Decline(
      'unsupported',
      isEven
        ? 'This function is 0 everywhere, so it is both even and odd.'
        : 'I could not compare f(-x) with f(x) exactly.',
    );
  const closing = isEven
    ? aside(PROPERTIES.even, relation(mirrored, '=', own), own)
    : aside(PROPERTIES.odd, chain(mirrored, negate(formula), negate(own)), own);
  return { steps: [first, closing], value: isEven ? 'even' : 'odd' };
}

function trueParity({ formula, letter }: Subject): Parity | null {
  const mirrored = substitute(formula, { [letter]: negate(variable(letter)) });
  const [even, odd] = [formula, negate(formula)].map((tree) =>
    allOf([sameValue(tree, mirrored, RADIANS), sameValue(mirrored, tree, RADIANS)]),
  );
  if (even === 'unknown' || odd === 'unknown') return null;
  return even === 'right' ? 'even' : odd === 'right' ? 'odd' : 'neither';
}

/** "Even, odd or neither?", or with a `claimed` one, "is it even?" */
export function parityExercise(subject: Subject, claimed: Parity | null): Exercise | null {
  if (subject.limit) return null;
  return {
    type: 'other',
    label: 'Symmetry',
    work() {
      const { steps, value } = parityOf(subject);
      const answer: Answer = claimed ? { kind: 'yesNo', isYes: value === claimed } : wordAnswer(value);
      return { title: 'Even and odd functions', steps: [...subject.steps, ...steps], answer };
    },
    check(answer) {
      const truth = trueParity(subject);
      if (!truth) return 'unknown';
      return claimed
        ? ofKind(answer, 'yesNo', ({ isYes }) => rightIf(isYes === (truth === claimed)))
        : isWord(answer, truth);
    },
  };
}
