import { type Expression, print } from '@algebra-photo-solver/notation';
import { MAX_STEPS, tooLarge } from '../../core/limits';
import type { SimplifyOptions } from '../../simplifying/engine/rule';
import { SIMPLIFY } from '../../simplifying/rulebook';
import { simplified } from '../../simplifying/simplify';
import { type ExpressionStep, type Remark, type Step, step } from '../../steps/step';

/** The lines written so far for one expression. */
export class Worksheet {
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
  add(lines: readonly ExpressionStep[]): boolean {
    for (const line of lines) {
      this.latest = line.shown;
      this.note(line);
    }
    return lines.length > 0;
  }

  /** A step that says something about the latest line, and does not change it. */
  note(said: Step): void {
    if (this.steps.push(said) > MAX_STEPS) throw tooLarge('This problem is');
  }

  append(after: Remark | null): void {
    const last = after && this.steps.pop();
    if (last) this.note({ ...last, after });
  }

  /** Keeps the steps up to the point where `NoValue` is thrown. */
  simplify(options: SimplifyOptions): void {
    const lines: ExpressionStep[] = [];
    let result: Expression;
    try {
      result = simplified(this.latest, options, lines);
    } finally {
      this.add(lines);
    }
    if (lines.length > 0 || result === this.latest || print(result) === print(this.latest)) return;
    this.add([{ ...(this.steps.pop() ?? step(SIMPLIFY.rearrange, result)), shown: result }]);
  }
}
