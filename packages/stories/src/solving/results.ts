import { Rational } from '@algebra-photo-solver/calculator';
import {
  approximationOf,
  aside,
  hasVariable,
  HUNDRED,
  numberTree,
  numberValue,
  opening,
  simplify,
  type Step,
  STORY_RULES,
} from '@algebra-photo-solver/algebra/toolkit';
import { type Expression, print, relation, type Relation } from '@algebra-photo-solver/notation';
import { factorBetween } from '../english/measures';
import type { Unit } from '../english/units';
import { find } from '../grammar/pattern';
import { need } from '../misread';
import type { Asked, Model } from '../model';
import { times } from '../trees';
import type { SetUp } from './setUp';
import { type Point, type Solutions, valueAt, workedOut } from './solutions';

/** What was asked, with its value in the unit that was asked for. A percentage is out of 100. */
export interface Result extends Asked {
  readonly steps: readonly Step[];
  readonly bound?: Solutions['bound'];
}

export function measureOf({ unit }: Asked): Unit | undefined {
  return unit && 'family' in unit ? unit : undefined;
}

function line(working: Expression, value: Expression): Relation {
  const decimal =
    numberValue(value) || print(value) !== print(working) ? null : approximationOf(value)?.decimal;
  return decimal
    ? relation(working, '≈', { kind: 'number', digits: decimal })
    : relation(working, '=', value);
}

function inAskedUnit(result: Result, { story, asked }: Model): Result {
  const from = measureOf(result);
  const words = story.asking;
  const named = words.filter(
    ({ unit, value }, place) =>
      unit && !value && !/^(per|each|every|nearest)$/.test(words[place - 1]?.word ?? ''),
  );
  const counted = asked.length === 1 ? find(words, 'how many ADJ? _')?.at(-1)?.unit : undefined;
  if (!from) return counted && !result.unit ? { ...result, unit: counted } : result;
  need(!counted || counted.dimension === from.dimension, words);
  const { unit = from, per = result.per } =
    named.find((token) => token.unit?.dimension === from.dimension) ?? {};
  need(unit.family === from.family && (!result.per || per?.family === result.per.family), words);
  const factor =
    from.dimension === 'percent' ? HUNDRED : factorBetween({ unit: from, per: result.per }, unit, per);
  if (factor.isOne()) return result;
  const working = times(result.tree, numberTree(factor));
  const tree = workedOut(working);
  const step = aside(
    STORY_RULES.convert,
    line(working, tree),
    'it',
    per && result.per ? `${unit.many} per ${per.one}` : unit.many,
  );
  return { ...result, tree, unit, per: result.per && per, steps: [...result.steps, step] };
}

function inWholes(result: Result): Result {
  const value = numberValue(result.tree);
  const { bound } = result;
  const direction = result.whole && bound ? (/most|less/.test(bound) ? 'down' : 'up') : result.whole;
  const isStrict = bound?.endsWith('than') === true;
  if (!direction || !value || (value.isInteger() && !isStrict)) return result;
  const rounded = value.isInteger()
    ? value.numerator + (direction === 'up' ? 1n : -1n)
    : direction === 'up'
      ? value.ceil()
      : value.floor();
  const tree = numberTree(Rational.of(rounded));
  const step = aside(direction === 'up' ? STORY_RULES.roundUp : STORY_RULES.roundDown, tree);
  return {
    ...result,
    tree,
    bound: bound && (direction === 'up' ? 'at least' : 'at most'),
    steps: [...result.steps, step],
  };
}

export function resultsAt(point: Point, { bound }: Solutions, plan: SetUp, model: Model): Result[] {
  return plan.asked.map((asked) => {
    const working = valueAt(asked.tree, plan, point);
    need(!hasVariable(working) && approximationOf(working));
    const tree = workedOut(working);
    const isPlain = print(working) === print(tree) && numberValue(tree);
    const step = aside(STORY_RULES.workOut, line(working, tree), asked.label);
    const steps = isPlain ? [] : [opening(step, numberValue(tree) ? simplify(working).steps : [])];
    return inWholes(inAskedUnit({ ...asked, tree, steps, bound }, model));
  });
}
