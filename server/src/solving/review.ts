import { check, checkSteps, checkWordProblem, readProblem } from '@algebra-photo-solver/algebra';
import { CHECK_WORK_NOTE, type SolveReply, type Solved } from '@algebra-photo-solver/api';
import type { Analysis } from '../providers/analysis';
import { solve } from './engine';
import { NOTHING_READ, numbered, underInstruction } from './replies';

/** How far the engine bears out a provider's solution. */
function judge(analysis: Analysis, problem: string, note: string): Solved['checked'] | 'refuted' {
  const { finalAnswer, equations, steps } = analysis;
  const verdict = check(problem, note, finalAnswer);
  const lines = steps.map((step) => step.math);
  if (verdict === 'wrong' || checkSteps(problem, note, lines) === 'wrong') return 'refuted';
  if (readProblem(problem, note).kind !== 'words') return verdict === 'right' ? 'answer' : 'no';

  const modelled = equations.length > 0 ? checkWordProblem(equations, finalAnswer) : 'unknown';
  if (verdict !== 'right' && modelled === 'wrong') return 'refuted';
  return verdict === 'right' || modelled === 'right' ? 'algebra' : 'no';
}

function reviewSolution(analysis: Analysis, typed: string | null, note: string): SolveReply | 'refuted' {
  const problem = typed ?? underInstruction(analysis.instruction, analysis.problemText);
  const read = readProblem(problem, note);
  if (read.kind === 'working' || read.kind === 'several') return solve(problem, note);

  const checked = judge(analysis, problem, note);
  if (checked === 'refuted' || checked === 'no') {
    // An answer that cannot be checked may be wrong, so a proved one goes before it too.
    const own = solve(problem, note);
    if (own.status === 'done') return own;
    if (checked === 'refuted') return checked;
  }
  const isUnderstood = read.kind === 'maths';
  return {
    status: 'done',
    problemText: isUnderstood ? read.text : (typed ?? analysis.problemText),
    instruction: isUnderstood ? read.instruction : typed === null ? analysis.instruction : '',
    problemType: analysis.problemType,
    steps: numbered(analysis.steps),
    finalAnswer: analysis.finalAnswer,
    numericValue: null,
    source: 'ai',
    checked,
  };
}

/**
 * What the student gets for a provider's analysis, or 'refuted' where it is wrong and the engine has nothing better.
 * A typed problem is checked as the student typed it, never as the provider retold it.
 */
export function review(analysis: Analysis, typed: string | null, note: string): SolveReply | 'refuted' {
  const { status, instruction, lines, problemText } = analysis;
  if (status === 'solved') return reviewSolution(analysis, typed, note);
  if (typed !== null) {
    const own = solve(typed, note);
    return own.status === 'failed' && status === 'not_math' ? NOTHING_READ : own;
  }
  if (status === 'working') return solve(lines.join('\n'), CHECK_WORK_NOTE);
  if (status === 'not_math') return NOTHING_READ;
  const drafts = lines.length > 0 || problemText === '' ? lines : [problemText];
  return { ...NOTHING_READ, drafts, instruction };
}
