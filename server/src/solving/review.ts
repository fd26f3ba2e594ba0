import {
  type Answer,
  check as checkQuestion,
  checkStepsOf,
  checkStory,
  checkWritten,
  explained,
  numberIn,
  printAnswer,
  sameStoryAnswer,
  type Story,
  understand,
  type Understood,
  type Verdict,
} from '@algebra-photo-solver/algebra';
import { CHECK_WORK_NOTE, type SolveReply, type Solved } from '@algebra-photo-solver/api';
import { solveStory } from '@algebra-photo-solver/stories';
import type { Analysis } from '../providers/analysis';
import { solve } from './engine';
import { NOTHING_READ, numbered, replyFor, underInstruction } from './replies';

type Review = SolveReply | 'refuted';
type Stated = Pick<Solved, 'problemText' | 'instruction'>;

/** The provider's own solution. A checked answer is printed from what was checked, so nothing else can ride along. */
function shown(
  analysis: Analysis,
  stated: Stated,
  checked: Solved['checked'],
  answer: Answer | null = null,
): Solved {
  return {
    status: 'done',
    ...stated,
    problemType: analysis.problemType,
    steps: numbered(analysis.steps),
    finalAnswer: answer ? printAnswer(answer) : analysis.finalAnswer,
    ...(answer ? numberIn(answer) : { numericValue: null }),
    source: 'ai',
    checked,
    ...(analysis.choice > 0 && { choice: analysis.choice }),
  };
}

function reviewQuestion(
  analysis: Analysis,
  { question, exercise }: Extract<Understood, { status: 'question' }>,
  solveOurselves: () => SolveReply,
): Review {
  const { verdict, answer } = checkWritten(exercise, analysis.finalAnswer, question.conditions.rounding);
  const steps = checkStepsOf(exercise.drill, analysis.steps);
  const isOurChoice = analysis.choice === (exercise.choice ?? 0);
  const stated = { problemText: question.text, instruction: question.instruction };
  if (verdict === 'right' && steps === 'right' && isOurChoice && question.claimed === null)
    return shown({ ...analysis, steps: explained(exercise, analysis.steps) }, stated, 'answer', answer);
  // What cannot be checked may be wrong, so a proved solution goes before it too.
  const own = solveOurselves();
  if (own.status === 'done') return own;
  return verdict === 'wrong' || steps === 'wrong' ? 'refuted' : shown(analysis, stated, 'no');
}

/** Either side may have misread a story, so where they disagree neither has a mark. */
function reviewStory(analysis: Analysis, story: Story, stated: Stated): Review {
  const outcome = solveStory(story);
  const own = outcome.status === 'solved' ? outcome : null;
  const { answer, steps, hasOurValues, usesEveryNumber } = checkStory(story, analysis, own?.answer ?? null);
  const isRefuted = answer === 'wrong' || steps === 'wrong';
  // An option is only ever confirmed by our own reading.
  const isOurChoice = analysis.choice === (own?.choice ?? 0) && (own !== null || story.options.length === 0);
  const isConfirmed = answer === 'right' && steps === 'right' && isOurChoice;
  if (!own)
    return isRefuted ? 'refuted' : shown(analysis, stated, isConfirmed && usesEveryNumber ? 'algebra' : 'no');

  const sameAnswer = sameStoryAnswer(analysis.finalAnswer, own.answer, story.rounding);
  if (isConfirmed && hasOurValues && sameAnswer !== 'wrong' && story.claimed === null)
    return shown(analysis, stated, 'algebra');
  if (hasOurValues || sameAnswer === 'right') return replyFor(own);
  const isRival = answer === 'right' && !isRefuted && usesEveryNumber;
  return isRival ? shown(analysis, stated, 'no') : { ...(replyFor(own) as Solved), checked: 'no' };
}

function reviewSolution(given: Analysis, typed: string | null, note: string): Review {
  const problem = typed ?? underInstruction(given.instruction, given.problemText);
  const read = understand(problem, note);
  // Small models name an option where there are none.
  const options =
    read.status === 'question' ? read.question.options : read.status === 'story' ? read.options : [];
  const analysis = options.length > 0 ? given : { ...given, choice: 0 };
  if (read.status === 'question') return reviewQuestion(analysis, read, () => solve(problem, note));
  const stated = {
    problemText: typed ?? analysis.problemText,
    instruction: typed === null ? analysis.instruction : '',
  };
  if (read.status === 'story') return reviewStory(analysis, read, stated);
  return read.status === 'declined' ? shown(analysis, stated, 'no') : solve(problem, note);
}

/**
 * What the student gets for a provider's analysis, or 'refuted' where it is wrong and the engine has nothing better.
 * A typed problem is checked as the student typed it, never as the provider retold it.
 */
export function review(analysis: Analysis, typed: string | null, note: string): Review {
  const { status, instruction, lines, problemText } = analysis;
  if (status === 'solved') return reviewSolution(analysis, typed, note);
  if (typed !== null) {
    const own = solve(typed, note);
    return own.status === 'failed' && status === 'not_math' ? NOTHING_READ : own;
  }
  if (status === 'working') return solve(underInstruction(instruction, lines.join('\n')), CHECK_WORK_NOTE);
  if (status === 'not_math') return NOTHING_READ;
  const drafts = lines.length > 0 || problemText === '' ? lines : [problemText];
  return { ...NOTHING_READ, drafts, instruction };
}

/** The verdict on a written answer. That on a story rests on the built-in reading of it. */
export function check(problem: string, note: string, answer: string): Verdict {
  const read = understand(problem, note);
  if (read.status !== 'story') return checkQuestion(problem, note, answer);
  const own = solveStory(read);
  return own.status === 'solved' ? sameStoryAnswer(answer, own.answer, read.rounding) : 'unknown';
}
