import { print, type Statement } from '@algebra-photo-solver/notation';
import { isOfSort, type Question, readQuestion, type Reading } from '@algebra-photo-solver/questions';
import { choiceExercise, NoOptionPicked } from './choices';
import { Decline } from './core/decline';
import { exerciseFor, NotTaken } from './exercise';
import { offersFor } from './offers';
import { type Declined, orDeclined, type Outcome, type Solved, type Story } from './outcome';
import type { Drill, Exercise } from './topics/topic';

export type Understood =
  | { readonly status: 'question'; readonly question: Question; readonly exercise: Exercise }
  /** `lines` are the student's, as written, from the problem's own line on. */
  | {
      readonly status: 'working';
      readonly question: Question;
      readonly exercise: Exercise;
      readonly drill: Drill;
      readonly text: string;
      readonly lines: readonly string[];
    }
  | Exclude<Outcome, Solved>;

function declined(problemText: string, message: string, givens: readonly Statement[]): Declined {
  return {
    status: 'declined',
    reason: 'unsupported',
    message,
    problemText,
    offers: offersFor(givens.map((given) => print(given))),
  };
}

function wholeText({ instruction, text }: Question): string {
  return instruction === '' ? text : `${instruction}: ${text}`;
}

function understandQuestion(question: Question, written: string): Understood {
  const { options, conditions, claimed, givens } = question;
  try {
    return {
      status: 'question',
      question,
      exercise: options.length > 0 ? choiceExercise(question) : exerciseFor(question),
    };
  } catch (error) {
    if (error instanceof NoOptionPicked)
      return {
        ...declined(question.text, error.message, []),
        offers: [{ label: 'Solve it without the options', problemText: written, note: '' }],
      };
    if (!(error instanceof NotTaken)) throw error;
    const otherwise = declined(wholeText(question), error.message, givens);
    // A story has its equations still to be written.
    const isStated = givens.filter((given) => isOfSort(given, 'equation')).length > 1;
    if (isStated || !/[a-z]{2} /i.test(written)) return otherwise;
    return {
      status: 'story',
      problemText: written,
      rounding: conditions.rounding,
      options,
      claimed,
      otherwise,
    };
  }
}

function asStory({
  text,
  words,
  givens,
  rounding,
  options,
  claimed,
}: Extract<Reading, { kind: 'unread' }>): Story {
  const quoted = words.slice(0, 3).map((run) => `"${run}"`);
  const otherwise = declined(text, `These words were not understood: ${quoted.join(', ')}.`, givens);
  return { status: 'story', problemText: text, rounding, options, claimed, otherwise };
}

function understandWorking({ question, text, lines }: Extract<Reading, { kind: 'working' }>): Understood {
  const exercise = exerciseFor(question);
  if (!exercise.drill)
    throw new Decline(
      'unsupported',
      'Working can be checked for equations, inequalities, systems and expressions.',
    );
  return { status: 'working', question, exercise, drill: exercise.drill, text, lines };
}

/** What a problem and its note ask, ready to be worked or to have an answer checked; or why it is not. */
export function understand(problem: string, note: string): Understood {
  const reading = readQuestion(problem, note);
  switch (reading.kind) {
    case 'question':
      return orDeclined(reading.question.text, () => understandQuestion(reading.question, reading.stem));
    case 'working':
      return orDeclined(reading.text, () => understandWorking(reading));
    case 'unread':
      return asStory(reading);
    case 'several':
      return { status: 'several', problems: reading.problems, working: reading.working };
    case 'ambiguous':
      return { status: 'ambiguous', readings: reading.readings };
    case 'declined':
      if (reading.givens) return declined(reading.text, reading.message, reading.givens);
      return {
        status: 'declined',
        reason: reading.reason,
        message: reading.message,
        problemText: reading.text,
      };
  }
}
