import {
  apply,
  asInterval,
  compound,
  type Expression,
  isExpression,
  relation,
  sameTree,
  type Statement,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { hasImaginary, hasInfinity, statementsOf } from '../../core/shape';
import { curveOf } from '../../plane/curve';
import { takeFacts, takeMentions } from '../../plane/points';
import { aside, type Step } from '../../steps/step';
import { substitute } from '../../toolkit';
import type { Givens } from '../givens';
import {
  callsOnly,
  type Definitions,
  definitionsIn,
  hasInverse,
  implied,
  inlined,
  takeDefinitions,
  usedBy,
  withCalls,
} from './definitions';
import { FUNCTIONS } from './rules';

/** The one function of one letter that a question is about. */
export interface Subject {
  /** f(x), (f∘g)(x) or y. */
  readonly named: Expression;
  readonly letter: string;
  /** It calls no other function, and nothing in it has been cancelled. */
  readonly formula: Expression;
  /** The inputs that the question allows. */
  readonly limit: Statement | null;
  /** They lead from what was given to the formula. */
  readonly steps: readonly Step[];
}

/** A formula, and where it applies. */
export interface Piece {
  readonly value: Expression;
  readonly conditions: readonly Statement[];
}

export function piecesOf({ formula, limit }: Subject): Piece[] {
  const limits = limit ? [limit] : [];
  return formula.kind === 'piecewise'
    ? formula.pieces.map(({ value, condition }) => ({ value, conditions: [condition, ...limits] }))
    : [{ value: formula, conditions: limits }];
}

/** The letter for its outputs. */
export function outputOf({ named, letter }: Subject): string {
  return named.kind === 'variable' ? named.name : letter === 'y' ? 'z' : 'y';
}

/** Its own name, or f where it has none. */
export function nameOf({ named }: Subject): string {
  return named.kind === 'apply' ? named.name : 'f';
}

export function hasParameters({ formula, letter }: Subject): boolean {
  return variablesOf(formula).some((name) => name !== letter);
}

/** An interval, a set of numbers or an inequality, as a statement about the letter. */
function limitIn(tree: Statement | undefined, letter: string): Statement | null {
  if (!tree || isExpression(tree) || variablesOf(tree).some((name) => name !== letter)) return null;
  const input = variable(letter);
  const ends = asInterval(tree);
  if (ends) {
    const from = hasInfinity(ends.from) ? [] : [relation(input, ends.includesFrom ? '≥' : '>', ends.from)];
    const to = hasInfinity(ends.to) ? [] : [relation(input, ends.includesTo ? '≤' : '<', ends.to)];
    return from.length + to.length > 0 ? compound('and', [...from, ...to]) : null;
  }
  if (tree.kind === 'list') {
    const values = tree.items.filter(isExpression);
    const isSet = !tree.continues && values.length === tree.items.length;
    return isSet
      ? compound(
          'or',
          values.map((value) => relation(input, '=', value)),
        )
      : null;
  }
  const isBounding = (part: Statement): boolean => part.kind === 'relation' && !part.signs.includes('=');
  return statementsOf(tree).every(isBounding) && variablesOf(tree).length > 0 ? tree : null;
}

function takeLimit(givens: Givens, letter: string): Statement | null {
  const whole = (values: readonly Statement[]): Statement | undefined =>
    values.length > 1 ? { kind: 'list', items: values, braces: true, continues: false } : values[0];
  const facts = takeFacts(
    givens,
    ['onInterval', 'domain'],
    ({ values }) => limitIn(whole(values), letter) !== null,
  );
  const stated = [
    ...givens.takeWhere((given) => limitIn(given, letter) !== null),
    ...facts.map(({ values }) => whole(values)),
  ];
  takeMentions(givens, 'domain');
  const limits = stated.flatMap((tree) => limitIn(tree, letter) ?? []);
  return limits.length > 0 ? compound('and', limits) : null;
}

/** The function that a call such as (f/g)(x) stands for. */
export function subjectFor(named: Expression, definitions: Definitions): Subject | null {
  if (!callsOnly(named, definitions) || hasInverse(named)) return null;
  const [letter, another] = variablesOf(named);
  if (letter === undefined || another) return null;
  const formula = inlined(named, definitions);
  const isAsWritten = Object.values(definitions).some((each) => sameTree(each.formula, formula));
  const line = relation(named, '=', formula);
  const steps = isAsWritten ? [] : [aside(FUNCTIONS.intoEquation, line, named, usedBy(named, definitions))];
  return { named, letter, formula, limit: null, steps };
}

function takeNamed(givens: Givens, definitions: Definitions): Subject | null {
  const isCalled = (given: Statement): boolean =>
    isExpression(given) && subjectFor(withCalls(given, definitions), definitions) !== null;
  const [pointer, another] = givens.question.givens
    .filter(isCalled)
    .map((given) => withCalls(given, definitions));
  givens.takeWhere(isCalled);
  if (another && pointer && !sameTree(pointer, another)) return null;
  const named = pointer ?? implied(definitions);
  return named && isExpression(named) ? subjectFor(named, definitions) : null;
}

function takeUnnamed(givens: Givens): Subject | null {
  const [given, another] = givens.takeWhere((each) => Boolean(curveOf(each)?.formula));
  const curve = given && !another ? curveOf(given) : null;
  if (!curve?.formula) return null;
  const [letter] = curve.letters;
  const named = curve.named ?? apply('f', [variable(letter)]);
  return { named, letter, formula: curve.formula, limit: null, steps: [] };
}

/** With no regard to any interval, which the caller may want for itself. */
export function takeFormula(givens: Givens): Subject | null {
  const definitions = takeDefinitions(givens);
  const subject = Object.keys(definitions).length > 0 ? takeNamed(givens, definitions) : takeUnnamed(givens);
  return subject && !hasImaginary(subject.formula) ? subject : null;
}

/** Where several functions are defined, a limit belongs to the one that it follows. */
export function takeOwnLimits(givens: Givens): Readonly<Record<string, Statement>> {
  const all = givens.question.givens;
  const definitions = Object.values(definitionsIn(all));
  const limits: Record<string, Statement> = {};
  for (const { name, written, parameters } of definitions.length > 1 ? definitions : []) {
    const next = all[all.indexOf(written) + 1];
    const limit = limitIn(next, parameters[0] ?? '');
    if (!next || !limit) continue;
    givens.taken.add(next);
    limits[name] = limit;
  }
  return limits;
}

/** Null where it is built from others and a limit is given, which would be theirs and not its own. */
export function limited(subject: Subject | null, givens: Givens): Subject | null {
  if (!subject || hasParameters(subject)) return null;
  const own = takeOwnLimits(givens);
  const limits = [own[nameOf(subject)], takeLimit(givens, subject.letter)].flatMap((limit) => limit ?? []);
  if (subject.steps.length > 0 && limits.length + Object.keys(own).length > 0) return null;
  return { ...subject, limit: limits.length > 0 ? compound('and', limits) : null };
}

/** A function with no letter but its own, and any limit on its inputs. */
export function takeSubject(givens: Givens): Subject | null {
  return limited(takeFormula(givens), givens);
}

/** The same function in another letter. */
export function renamed(subject: Subject, letter: string): Subject {
  const values = { [subject.letter]: variable(letter) };
  const { named, formula, limit } = subject;
  return {
    ...subject,
    letter,
    named: substitute(named, values),
    formula: substitute(formula, values),
    limit: limit && substitute(limit, values),
  };
}
