import { type Expression, print } from '@algebra-photo-solver/notation';
import { MAX_STEPS, tooLarge } from '../../core/limits';
import type { Step } from '../../types';
import { type Line, linesOf, type Pass, simplified, type SimplifyOptions } from '../../simplifying/simplify';

/** The lines written so far for one expression. */
export class Working {
  readonly steps: Step[] = [];
  private latest: Expression;

  constructor(problem: Expression) {
    this.latest = problem;
  }

  get current(): Expression {
    return this.latest;
  }

  get hasStarted(): boolean {
    return this.steps.length > 0;
  }

  /** Whether there were any lines to add. */
  add(lines: readonly Line[]): boolean {
    for (const { expression, explanation } of lines) {
      this.latest = expression;
      this.remark(print(expression), explanation);
    }
    return lines.length > 0;
  }

  /** A step that says something about the latest line, and does not change it. */
  remark(math: string, explanation: string): void {
    if (this.steps.push({ math, explanation }) > MAX_STEPS) throw tooLarge('This problem is');
  }

  append(sentence: string): void {
    const last = this.steps.pop();
    if (last) this.remark(last.math, last.explanation + sentence);
  }

  /** Keeps the steps up to the point where `NoValue` is thrown. */
  simplify(options: SimplifyOptions): void {
    const passes: Pass[] = [];
    let result: Expression;
    try {
      result = simplified(this.latest, options, passes);
    } finally {
      this.add(linesOf(passes));
    }
    if (print(result) === print(this.latest)) return;
    const explanation =
      this.steps.pop()?.explanation ?? 'Write it in the usual way, with the number in front.';
    this.add([{ expression: result, explanation }]);
  }
}
