import type { Statement } from '@algebra-photo-solver/notation';
import { labelOf, type Phrase, type Question } from '@algebra-photo-solver/questions';
import type { Worked } from './answers/answer';
import { Decline } from './core/decline';
import { withinBudget } from './core/limits';
import { DERIVATIONS } from './derived';
import type { Own } from './derived/derivation';
import { folded, withRounding } from './toolkit';
import { topicsFor } from './topics';
import { Givens, leftOver } from './topics/givens';
import { together } from './topics/together';
import type { Exercise } from './topics/topic';

/** No topic takes the question, or none takes all of it. It may still be a story. */
export class NotTaken extends Decline {
  constructor(message: string) {
    super('unsupported', message);
  }
}

interface Taken {
  readonly exercise: Exercise;
  readonly taken: ReadonlySet<Statement | Phrase>;
}

/** The topics that take an ask, in order. One that leaves fewer givens over goes before the others. */
function takersOf(ask: Phrase, question: Question): Taken[] {
  const takers: Taken[] = [];
  let objection: Decline | undefined;
  for (const topic of topicsFor(question)) {
    const givens = new Givens(question);
    try {
      const exercise = withinBudget(() => topic.take(ask, givens));
      if (exercise) takers.push({ exercise, taken: givens.taken });
    } catch (error) {
      if (!(error instanceof Decline)) throw error;
      objection ??= error;
    }
  }
  if (takers.length === 0 && objection) throw objection;
  if (takers.length < 2) return takers;
  const fewest = Math.min(...takers.map(({ taken }) => leftOver(question, taken).length));
  return takers.filter(({ taken }) => leftOver(question, taken).length === fewest);
}

function once(work: () => Worked): () => Worked {
  let worked: Worked | undefined;
  return () => (worked ??= withinBudget(work));
}

/** Rounded and written as asked, and as short at the top level as a teacher's working. */
function finished(worked: Worked, { conditions, facts }: Question): Worked {
  const { title, steps, answer } = withRounding(worked, conditions);
  const asIntervals = answer.kind === 'region' && facts.some(({ term }) => term === 'intervalNotation');
  return { title, steps: folded(steps), answer: asIntervals ? { ...answer, asIntervals } : answer };
}

/** Each is tried in turn until one has a method, as a decimal root is where there is no exact one. */
function firstThatWorks([first, ...others]: readonly [Exercise, ...Exercise[]]): Exercise {
  const [second, ...rest] = others;
  const remembering = { ...first, work: once(() => first.work()) };
  if (!second) return remembering;
  try {
    remembering.work();
    return remembering;
  } catch (error) {
    if (!(error instanceof Decline) || error.reason !== 'unsupported') throw error;
    return firstThatWorks([second, ...rest]);
  }
}

function byTopics(question: Question): Exercise {
  const taken = new Set<Statement | Phrase>();
  const exercises: Exercise[] = [];
  for (const ask of question.asks) {
    if (taken.has(ask)) continue;
    const [first, ...others] = takersOf(ask, question);
    if (!first)
      throw new NotTaken(
        ask.said === ''
          ? 'It is not clear what to do with this. Add a note, such as "solve for x".'
          : `"${ask.said}" is not something I can do with what is given.`,
      );
    for (const item of first.taken) taken.add(item);
    const exercise = firstThatWorks([first.exercise, ...others.map((other) => other.exercise)]);
    const label = exercise.label ?? (ask.term === 'value' ? ask.said : labelOf(ask.term));
    exercises.push(Object.assign({}, exercise, { label }));
  }
  const [spare] = leftOver(question, taken);
  if (spare !== undefined)
    throw new NotTaken(`I could not use "${spare}", so I might answer another question.`);
  const [first, ...others] = exercises as [Exercise, ...Exercise[]];
  return others.length === 0 ? first : together([first, ...others]);
}

function unlessDeclined<Result>(job: () => Result): Result | null {
  try {
    return job();
  } catch (error) {
    if (error instanceof Decline) return null;
    throw error;
  }
}

function byTopicsOrDerived(question: Question): Exercise {
  try {
    return byTopics(question);
  } catch (error) {
    if (!(error instanceof Decline) || error.reason !== 'unsupported') throw error;
    for (const derive of DERIVATIONS) {
      const exercise = unlessDeclined(() => withinBudget(() => derive(question, answered)));
      if (exercise) return exercise;
    }
    throw error;
  }
}

/** The one exercise that answers all that a question asks, from all that it gives. Throws `Decline`. */
export function exerciseFor(question: Question): Exercise {
  const whole = byTopicsOrDerived(question);
  return { ...whole, work: once(() => finished(whole.work(), question)) };
}

/** Null where the engine declines the question, or cannot confirm its answer. */
export function answered(question: Question): Own | null {
  return unlessDeclined(() => {
    const exercise = exerciseFor(question);
    const worked = exercise.work();
    return exercise.check(worked.answer) === 'right' ? { exercise, worked } : null;
  });
}
