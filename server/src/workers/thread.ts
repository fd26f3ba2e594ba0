import { Piscina } from 'piscina';
import { withDeadline } from '../support/deadline';
import type { Call, Role } from './tasks';

const HEAP_MB = 512;

/** One worker thread, started at its first need, and replaced when it is killed or dies. */
export class Thread {
  private piscina: Piscina<Call> | null = null;
  private isLoaded = false;

  constructor(private readonly role: Role) {}

  /** Loading is waited for first, so that it does not count against `ms`. */
  async run(call: Call, ms: number): Promise<unknown> {
    const piscina = (this.piscina ??= this.start());
    try {
      if (!this.isLoaded) await piscina.run({ name: null, args: [] });
      this.isLoaded = true;
      return await withDeadline(ms, null, (kill) => piscina.run(call, { signal: kill }));
    } catch (error) {
      this.isLoaded = false;
      throw error;
    }
  }

  async close(): Promise<void> {
    await this.piscina?.destroy();
  }

  private start(): Piscina<Call> {
    return new Piscina<Call>({
      filename: new URL('./worker.js', import.meta.url).href,
      workerData: this.role,
      execArgv: [],
      minThreads: 1,
      maxThreads: 1,
      resourceLimits: { maxOldGenerationSizeMb: HEAP_MB },
      recordTiming: false,
    }).on('error', () => (this.isLoaded = false));
  }
}
