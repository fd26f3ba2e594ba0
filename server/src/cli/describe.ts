import { UNREADABLE_MESSAGE, type SolveReply, type Solved, type Unreadable } from '@algebra-photo-solver/api';

type AnyStep = Omit<Solved['steps'][number], 'index'>;

const MARKS = { answer: 'checked', algebra: 'only the algebra was checked', no: 'not checked' };

function gridLines(rows: readonly (readonly string[])[]): string[] {
  const width = (column: number): number => Math.max(...rows.map((row) => row[column]?.length ?? 0));
  return rows.map((row) => row.map((cell, column) => cell.padStart(width(column))).join('  '));
}

/** Smaller steps are numbered under theirs, as 2.1. and 2.2. */
function stepLines(steps: readonly AnyStep[], parent = ''): string[] {
  return steps.flatMap(({ math, explanation, layout, substeps = [] }, place) => {
    const number = `${parent}${place + 1}.`;
    const under = [...stepLines(substeps, number), ...gridLines(layout?.rows ?? []), math];
    return [`${number} ${explanation}`, ...under.map((line) => `   ${line}`)];
  });
}

function titled(instruction: string, text: string): string {
  return instruction === '' ? text : `${instruction.replace(/[.:]$/, '')}: ${text}`;
}

function choiceLines({ problems, drafts, instruction }: Unreadable): string[] {
  const choices =
    problems?.map(({ label, instruction, text }) =>
      `${label} ${titled(instruction, text ?? '(not read yet)')}`.trim(),
    ) ?? drafts.map((text) => titled(instruction, text));
  if (choices.length === 0) return [UNREADABLE_MESSAGE];
  return [
    problems
      ? `There are ${choices.length} problems. Choose one:`
      : 'This is not one clear problem. Choose one:',
    ...choices.map((choice, place) => `  --problem ${String(place + 1).padEnd(2)}  ${choice}`),
  ];
}

/** A reply as lines for a terminal. */
export function describe(reply: SolveReply): string[] {
  if (reply.status === 'unreadable') return choiceLines(reply);
  if (reply.status === 'failed')
    return [...(reply.problemText ? [`Problem: ${reply.problemText}`] : []), reply.message];
  return [
    titled(reply.instruction || 'Problem', reply.problemText),
    '',
    ...stepLines(reply.steps),
    '',
    ...(reply.choice === undefined ? [] : [`Option: ${String.fromCharCode(64 + reply.choice)}`]),
    `Answer: ${reply.finalAnswer} (${MARKS[reply.checked]})`,
  ];
}
