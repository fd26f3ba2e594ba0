import type { Option, Question } from '@algebra-photo-solver/questions';
import type { Answer } from '../answers/answer';
import { printAnswer } from '../answers/printAnswer';
import { Decline } from '../core/decline';
import { listed } from '../core/listed';
import { phrase, valuesOf } from '../derived/derivation';
import { answered, exerciseFor, NotTaken } from '../exercise';
import { aside, opening, type Step } from '../steps/step';
import type { Exercise } from '../topics/topic';
import { asAnswers, asEquivalentEquations, asEquivalents } from './answers';
import { asClaims, asDescriptions } from './claims';
import { asEquivalentSystems, byComparing, bySameFeature } from './comparing';
import { asNearCrossings, asNearEquivalents, asRoundedAnswers } from './nearness';
import { CHOICE_RULES as RULES } from './rules';
import { amongRoots, byIdentity, bySubstituting } from './substituting';
import { mathsOf, nameOf, says, shownOf, type Stem, type Tested, type Trial } from './trial';

/** The stem has an answer, but it settles no option. */
export class NoOptionPicked extends Decline {}

/** The first that decides every option, and leaves exactly one, is believed. */
const TRIALS: readonly Trial[] = [
  bySubstituting,
  byComparing,
  bySameFeature,
  asEquivalentSystems,
  asNearEquivalents,
  asEquivalentEquations,
  asEquivalents,
  asAnswers,
  amongRoots,
  asRoundedAnswers,
  asNearCrossings,
  byIdentity,
  asDescriptions,
  asClaims,
];
/** These test the options themselves, so the stem's own working would be beside the point. */
const DIRECT: readonly Trial[] = [bySubstituting, byComparing, bySameFeature, asNearEquivalents, asClaims];
/** These prove an option to be the whole answer, so it stands even beside one whose words were not read. */
const CONCLUSIVE: readonly Trial[] = [asAnswers, asEquivalentEquations, asClaims];

/** It is picked only beside plain numbers that a worked answer rules out, since a misread stem also fits no option. */
function withNoneOfThese({ question: { options }, own }: Stem, trial: Trial, tested: Tested[]): Tested[] {
  const place = options.findIndex(({ text }) => /^none of (?:these|them|the above)\W*$/i.test(text));
  const option = options[place];
  if (!option) return tested;
  const others = tested.filter((_, at) => at !== place).map(({ verdict }) => verdict);
  const isCertain =
    trial === asAnswers &&
    own !== null &&
    valuesOf(own.worked.answer)?.length === 1 &&
    options.every((other) => other === option || /^[-−]?\d+(?:\/\d+)?$/.test(other.text));
  const verdict = others.includes('right')
    ? 'wrong'
    : isCertain && !others.includes('unknown')
      ? 'right'
      : 'unknown';
  const step = aside(verdict === 'right' ? RULES.fits : RULES.fails, shownOf(option), nameOf(option));
  return tested.map((each, at) => (at === place ? { verdict, step } : each));
}

function exerciseOf(
  { question, own }: Stem,
  tested: readonly Tested[],
  place: number,
  trial: Trial,
  isException: boolean,
): Exercise {
  const option = question.options[place] as Option;
  const answer: Answer = { kind: 'sentence', text: `Option ${nameOf(option)}: ${option.text}`, values: [] };
  const others = question.options.filter(
    (other, at) => other !== option && tested[at]?.verdict !== 'unknown',
  );
  const each = question.options.map((other, at) =>
    tested[at]?.verdict === 'unknown'
      ? aside(RULES.untested, shownOf(other), nameOf(other))
      : (tested[at]?.step as Step),
  );
  const steps: Step[] =
    DIRECT.includes(trial) || isException || !own
      ? [...each, ...(isException ? [aside(RULES.exception, shownOf(option), nameOf(option))] : [])]
      : [
          ...own.worked.steps,
          each[place] as Step,
          opening(
            aside(RULES.others, { answer }, { all: others.map(nameOf) }),
            each.filter((_, at) => at !== place),
          ),
        ];
  return {
    type: own?.exercise.type ?? 'other',
    choice: place + 1,
    work: () => ({
      title: (DIRECT.includes(trial) ? null : own?.worked.title) ?? 'Multiple choice',
      steps,
      answer,
    }),
    // Every option has been decided by the checker already. Another's answer is judged by its `choice`.
    check: (other) => (other === answer ? 'right' : 'unknown'),
    draw() {
      const point = trial === bySubstituting ? mathsOf(option) : null;
      const drawn =
        point?.kind === 'point'
          ? answered({ ...question, asks: [phrase('whether')], facts: [phrase('isRoot', point)] })
          : own;
      return drawn?.exercise.draw?.(drawn.worked.answer) ?? null;
    },
  };
}

/** The exercise of a question that has options. It picks none unless exactly one fits. */
export function choiceExercise(whole: Question): Exercise {
  const isException = whole.facts.some(({ term }) => term === 'exception');
  const question = { ...whole, facts: whole.facts.filter(({ term }) => term !== 'exception') };
  const stem: Stem = { question, own: answered(question) };
  let fitting: readonly Option[] | null = null;
  let proved: Exercise | undefined;
  for (const trial of TRIALS) {
    const test = trial(stem);
    const tested = test ? withNoneOfThese(stem, trial, question.options.map(test)) : [];
    if (tested.length === 0) continue;
    const chosen = question.options.filter(
      (_, place) => tested[place]?.verdict === (isException ? 'wrong' : 'right'),
    );
    const [only, another] = chosen;
    const untested = tested.filter(({ verdict }) => verdict === 'unknown').length;
    if (untested === 1 && only && !another && CONCLUSIVE.includes(trial))
      proved ??= exerciseOf(stem, tested, question.options.indexOf(only), trial, isException);
    if (untested > 0) continue;
    // Among several that have the right value, only a form that was asked for may choose.
    const isAllowed =
      !fitting?.length ||
      (only &&
        fitting.includes(only) &&
        (says(question, 'standardForm') ||
          says(question, 'inForm') ||
          question.asks.some(({ term, said }) => term !== 'unasked' && !/equivalent/i.test(said))));
    if (only && !another && isAllowed)
      return exerciseOf(stem, tested, question.options.indexOf(only), trial, isException);
    if (!fitting?.length) fitting = chosen;
  }
  if (proved && !fitting?.length) return proved;
  if (fitting?.length)
    throw new Decline(
      'unsupported',
      `Options ${listed(fitting.map(nameOf))} all fit, so I picked none. Check how they were read.`,
    );
  if (stem.own) {
    const why = fitting ? 'which is none of the options' : 'but I could not compare it with every option';
    throw new NoOptionPicked(
      'unsupported',
      `The answer is ${printAnswer(stem.own.worked.answer)}, ${why}, so I picked none.`,
    );
  }
  if (fitting)
    throw new Decline('unsupported', 'None of the options fits, so I picked none. Check how they were read.');
  // Declines with the stem's own cause.
  exerciseFor(question).work();
  throw new NotTaken('The options could not all be tested, so I picked none.');
}
