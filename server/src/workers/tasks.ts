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

const tasks: object = await ROLES[workerData as Role]();

export default function perform({ name, args }: Call): unknown {
  return name === null ? null : Reflect.apply(Reflect.get(tasks, name), undefined, args);
}
