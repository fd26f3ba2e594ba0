import { print } from '@algebra-photo-solver/notation';
import { printAnswer } from '../answers/printAnswer';
import type { Layout } from './layout';
import { sentenceOf } from './sentence';
import type { Mark, Step } from './step';

/** A step as it is sent, stored and drawn. */
export interface PrintedStep {
  readonly math: string;
  readonly explanation: string;
  /** Missing from steps that could not be confirmed, and from those that the first release stored. */
  readonly rule?: string;
  readonly substeps?: PrintedStep[];
  readonly layout?: Layout<string> & { readonly rows: string[][] };
  readonly mark?: Mark;
}

export function printStep(step: Step): PrintedStep {
  const { rule, shown, substeps, layout, mark } = step;
  const rows = layout?.rows.map((row) => row.map((cell) => (typeof cell === 'string' ? cell : print(cell))));
  const printed: { -readonly [Key in keyof PrintedStep]: PrintedStep[Key] } = {
    math: 'answer' in shown ? printAnswer(shown.answer) : print(shown),
    explanation: sentenceOf(step),
    rule: rule.id,
  };
  if (substeps) printed.substeps = substeps.map(printStep);
  if (layout && rows) printed.layout = { kind: layout.kind, rows };
  if (mark) printed.mark = mark;
  return printed;
}
