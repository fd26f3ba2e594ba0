import { COMPLEX_PART } from '@algebra-photo-solver/algebra';

export interface AnswerLine {
  /** "Slope", "Option (B)", or '' for an answer in one part. */
  readonly label: string;
  readonly text: string;
  /** What complex numbers add to it, or ''. */
  readonly complex: string;
}

const LABELLED = /^([^:;]{1,60}): (.+)$/s;
/** A part ends where the next label begins. */
const BEFORE_LABEL = new RegExp(`(?!${COMPLEX_PART}); (?=[^:;]{1,60}: )`);

function lineOf(label: string, whole: string): AnswerLine {
  const [text = '', complex = ''] = whole.split(COMPLEX_PART);
  return { label, text, complex };
}

/** Takes apart an answer as the reply writes it: "Slope: 2; y-intercept: (0, 1)". */
export function answerLines(finalAnswer: string): AnswerLine[] {
  const parts = finalAnswer.split(BEFORE_LABEL).flatMap((part) => {
    const [, label, text] = LABELLED.exec(part) ?? [];
    return label && text ? lineOf(label, text) : [null];
  });
  return parts.every((part) => part !== null) ? parts : [lineOf('', finalAnswer)];
}
