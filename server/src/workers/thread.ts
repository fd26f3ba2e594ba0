import { Piscina } from 'piscina';
import { withDeadline } from '../support/deadline';
import type { Call, Role } from './roles';

const HEAP_MB = 512;

/** One worker thread, which is replaced when it is killed or dies. */
export class Thread {
  private readonly piscina: Piscina<Call>;
  private isLoaded = false;

  constructor(role: Role) {
    this.piscina = new Piscina<Call>({
      filename: new URL('./worker.js', import.meta.url).href,
      workerData: role,
      execArgv: [],
      minThreads: 1,
      maxThreads: 1,
      resourceLimits: { maxOldGenerationSizeMb: HEAP_MB },
      recordTiming: false,
    }).on('error', () => (this.isLoaded = false));
  }

  async load(): Promise<void> {
    await this.piscina.run({ name: null, args: [] });
    this.isLoaded = true;
  }

  /** A replacement's loading does not count against `ms`. */
  async run(call: Call, ms: number): Promise<unknown> {
    if (!this.isLoaded) await this.load();
    try {
      return await withDeadline(ms, null, (kill) => this.piscina.run(call, { signal: kill }));
    } catch (error) {
      this.isLoaded = false;
      throw error;
    }
  }

  close(): Promise<void> {
    return this.piscina.destroy();
  }
}
