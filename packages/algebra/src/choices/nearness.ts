import {
  type Expression,
  isExpression,
  mapChildren,
  number,
  print,
  relation,
  type Statement,
  variablesOf,
} from '@algebra-photo-solver/notation';
import {
  isTerm,
  mustBeUsed,
  type Option,
  type Question,
  type Rounding,
} from '@algebra-photo-solver/questions';
import { treeOf } from '../answers/values';
import { anyOf, isValue, rightIf, sameSequence } from '../check/kit';
import { checkWritten } from '../checkWritten';
import { approximationOf } from '../core/constants';
import { withinBudget } from '../core/limits';
import { contains, hasVariable, isEquation } from '../core/shape';
import { substitute } from '../core/substitute';
import { phrase, valuesOf } from '../derived/derivation';
import { answered } from '../exercise';
import { aside, opening } from '../steps/step';
import { CHOICE_RULES as RULES } from './rules';
import { compared, mathsOf, nameOf, says, type Trial } from './trial';

/** Fewer places than these are taken to be exact. */
const ROUNDED_PLACES = 3;
const SAMPLES = [1, 0, 6];
const FLOAT_SLACK = 1e-12;

function placesIn({ text }: Option): Rounding {
  return { digits: /\.(\d+)/.exec(text)?.[1]?.length ?? 0, counted: 'places', unit: null };
}

/** Options that are decimals, or are called approximate, may be the answer rounded to their own places. */
export const asRoundedAnswers: Trial = ({ question, own }) => {
  const isRounded =
    says(question, 'approximate') || question.options.every(({ text }) => /\d\.\d/.test(text));
  if (!own || question.conditions.rounding || !isRounded) return null;
  const values = valuesOf(own.worked.answer) ?? [];
  return (option) => {
    const conditions = { ...question.conditions, rounding: placesIn(option) };
    const tree = mathsOf(option);
    if (
      tree &&
      isExpression(tree) &&
      (values.length === 1 || (values.length > 1 && says(question, 'anyOne')))
    )
      return compared(
        option,
        anyOf(values.map((value) => isValue({ exact: tree }, treeOf(value), conditions))),
      );
    const rounded = answered({ ...question, conditions });
    return compared(
      option,
      rounded ? checkWritten(rounded.exercise, option.text, conditions.rounding).verdict : 'unknown',
    );
  };
};

function formulaOf(tree: Statement | null | undefined): Expression | null {
  const [named, formula] = tree && isEquation(tree) ? tree.sides : [];
  if (tree && isExpression(tree)) return tree;
  return formula && (named?.kind === 'variable' || named?.kind === 'apply') ? formula : null;
}

/** Each long decimal, moved by one in its last place. */
function nudged(tree: Expression, way: number): Expression {
  if (tree.kind !== 'number') return mapChildren(tree, (child) => nudged(child, way));
  const places = tree.digits.split('.')[1]?.length ?? 0;
  return places < ROUNDED_PLACES || places > 15
    ? tree
    : number(Math.abs(Number(tree.digits) + way * 10 ** -places).toFixed(places));
}

function valueAt(tree: Expression, letter: string, place: number): number {
  return withinBudget(() => approximationOf(substitute(tree, { [letter]: number(place) }))?.value ?? NaN);
}

function exponentialIn({ givens, asks, facts }: Question): Expression | null {
  const formula = givens.length === 1 ? formulaOf(givens[0]) : null;
  const isAsked =
    asks.every(
      ({ term, values }) =>
        isTerm(term, 'simplify', 'equationOf') ||
        (term === 'value' &&
          values.every((value) =>
            givens.some((given) => isEquation(given) && print(given.sides[0] as Expression) === print(value)),
          )),
    ) && !facts.some(({ term }) => mustBeUsed(term));
  return isAsked &&
    formula &&
    contains(formula, (node) => node.kind === 'power' && hasVariable(node.exponent))
    ? formula
    : null;
}

/** An exponential with a rounded base: the true values must lie within what its last digits leave open. */
export const asNearEquivalents: Trial = ({ question }) => {
  const subject = says(question, 'approximate') ? exponentialIn(question) : null;
  const [letter, another] = subject ? variablesOf(subject) : [];
  if (!subject || !letter || another) return null;
  return (option) => {
    const written = formulaOf(mathsOf(option));
    if (!written || variablesOf(written).join() !== letter) return compared(option, 'unknown');
    const rows = SAMPLES.map((place) => {
      const [truth, bounds] = [
        valueAt(subject, letter, place),
        [-1, 0, 1].map((way) => valueAt(nudged(written, way), letter, place)),
      ];
      return {
        place,
        excess:
          Math.max(Math.min(...bounds) - truth, truth - Math.max(...bounds)) - Math.abs(truth) * FLOAT_SLACK,
      };
    });
    if (rows.some(({ excess }) => Number.isNaN(excess))) return compared(option, 'unknown');
    const miss = rows.find(({ excess }) => excess > 0);
    const shown = [written, subject].map((tree) =>
      String(Number(valueAt(tree, letter, miss?.place ?? 1).toPrecision(6))),
    );
    return {
      verdict: rightIf(!miss),
      step: aside(
        miss ? RULES.isFar : RULES.isNear,
        written,
        nameOf(option),
        `${letter} = ${miss?.place ?? 1}`,
        ...shown,
      ),
    };
  };
};

/** "Which point best approximates an intersection?", where the curves meet at no exact place. */
export const asNearCrossings: Trial = ({ question, own }) => {
  const [first, second, third] = question.givens.map(formulaOf);
  const isAsked =
    question.asks.every(({ term }) => isTerm(term, 'intersection', 'linesMeet', 'solutions')) &&
    !question.facts.some(({ term }) => mustBeUsed(term));
  if (own || !first || !second || third !== undefined || !isAsked) return null;
  const conditions = {
    ...question.conditions,
    rounding: { digits: 6, counted: 'places', unit: null } as const,
  };
  const solved = answered({
    ...question,
    givens: [relation(first, '=', second)],
    asks: [phrase('solve')],
    conditions,
  });
  const found = solved?.worked.answer;
  if (!solved || found?.kind !== 'roots' || found.unknown !== 'x') return null;
  return (option) => {
    const tree = mathsOf(option);
    if (tree?.kind !== 'point') return compared(option, 'unknown');
    const given = { ...question.conditions, rounding: placesIn(option) };
    const said = tree.coordinates.map((exact) => ({ exact }));
    const { verdict, step } = compared(
      option,
      anyOf(found.roots.map(treeOf).map((x) => sameSequence(said, [x, substitute(first, { x })], given))),
    );
    return { verdict, step: verdict === 'right' ? opening(step, solved.worked.steps) : step };
  };
};
