import { workerData } from 'piscina';

const ROLES = {
  algebra: () => import('../solving/algebraTasks'),
  reader: () => import('../solving/readerTasks'),
};

export type Role = keyof typeof ROLES;
export type TasksOf<R extends Role> = Awaited<ReturnType<(typeof ROLES)[R]>>;

export interface Call {
  /** Null asks for nothing, and so returns once the thread has loaded. */
  readonly name: string | null;
  readonly args: readonly unknown[];
}

const loading: Promise<object> = ROLES[workerData as Role]();
// A fault in loading is each task's to report: once a thread has failed to start, Piscina leaves tasks waiting.
await loading.catch(() => null);

export default async function perform({ name, args }: Call): Promise<unknown> {
  const tasks = await loading;
  return name === null ? null : Reflect.apply(Reflect.get(tasks, name), undefined, args);
}
