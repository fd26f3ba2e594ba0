import { withDeadline } from '../support/deadline';
import type { Log } from '../support/log';
import { parseAnalysis, type Analysis } from './analysis';
import type { Provider, Question } from './provider';

/** The most that a provider gets of the time left, when another waits behind it. */
const SHARE_BEFORE_ANOTHER = 0.6;
const BACK_OF_THE_LINE_MS = 30_000;

/** The configured providers, tried in turn. */
export class Failover {
  private readonly failedAt = new Map<Provider, number>();

  constructor(
    readonly providers: readonly Provider[],
    private readonly log: Log,
  ) {}

  /**
   * 'unusable': a model answered, but refused, was cut short or broke the schema. 'unreachable': none answered.
   * `until` is on the clock of `performance.now()`.
   */
  async ask(
    question: Question,
    until: number,
    signal: AbortSignal,
  ): Promise<Analysis | 'unusable' | 'unreachable'> {
    const line = this.providers.toSorted(
      (a, b) => Number(this.hasJustFailed(a)) - Number(this.hasJustFailed(b)),
    );
    for (const provider of line) {
      const ms = (until - performance.now()) * (provider === line.at(-1) ? 1 : SHARE_BEFORE_ANOTHER);
      if (ms <= 0) break;
      try {
        const text = await withDeadline(ms, signal, (inTime) => provider.ask(question, inTime));
        const analysis = text === null ? null : parseAnalysis(text, question.problem);
        if (analysis === null) this.log.warn({ provider: provider.name }, 'provider gave no usable reply');
        return analysis ?? 'unusable';
      } catch (err) {
        signal.throwIfAborted();
        this.failedAt.set(provider, performance.now());
        this.log.warn({ provider: provider.name, err }, 'provider failed');
      }
    }
    return 'unreachable';
  }

  private hasJustFailed(provider: Provider): boolean {
    return performance.now() - (this.failedAt.get(provider) ?? -Infinity) < BACK_OF_THE_LINE_MS;
  }
}
