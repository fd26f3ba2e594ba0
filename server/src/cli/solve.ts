import { Refusal, UNREADABLE_MESSAGE, type SolveReply } from '@algebra-photo-solver/api';
import { OperatorError } from '../support/operatorError';
import { OwnThread } from '../workers/ownThread';
import { openSolver, problemFrom } from './solving';
import { printable } from './terminal';
import { optimiseNoWebAssembly } from './webAssembly';

const MARKS = { answer: 'checked', algebra: 'only the algebra was checked', no: 'not checked' };

function describe(reply: SolveReply): string[] {
  if (reply.status === 'failed')
    return [...(reply.problemText ? [`Problem: ${reply.problemText}`] : []), reply.message];
  if (reply.status === 'unreadable') {
    if (reply.drafts.length === 0) return [UNREADABLE_MESSAGE];
    return [
      'This is not one clear problem. Pass one of these with --text:',
      ...reply.drafts.map((text) => `  ${text}`),
    ];
  }
  return [
    `${reply.instruction.replace(/[.:]$/, '') || 'Problem'}: ${reply.problemText}`,
    '',
    ...reply.steps.flatMap(({ index, math, explanation }) => [`${index}. ${explanation}`, `   ${math}`]),
    '',
    `Answer: ${reply.finalAnswer} (${MARKS[reply.checked]})`,
  ];
}

export async function solve(
  photo: string | undefined,
  options: { text?: string; note: string; json?: true },
): Promise<void> {
  optimiseNoWebAssembly();
  const problem = await problemFrom(photo, options.text, options.note);
  const solver = await openSolver(OwnThread);
  try {
    const [reply] = await Promise.all([solver.solve(problem), solver.warmUp({ photos: 'photo' in problem })]);
    if (options.json) console.log(JSON.stringify(reply));
    else console[reply.status === 'done' ? 'log' : 'error'](describe(reply).map(printable).join('\n'));
    if (reply.status !== 'done') process.exitCode = 1;
  } catch (error) {
    throw error instanceof Refusal ? new OperatorError(`${photo}: ${error.message}`) : error;
  } finally {
    await solver.close();
  }
}
