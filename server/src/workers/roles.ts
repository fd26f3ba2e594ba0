/** The work that is kept off the server's main thread. A task is a function that its role's module exports. */
export const ROLES = {
  algebra: () => import('../solving/algebraTasks'),
  body: () => import('../http/bodyTasks'),
  reader: () => import('../solving/readerTasks'),
};

export type Role = keyof typeof ROLES;
type TasksOf<R extends Role> = Awaited<ReturnType<(typeof ROLES)[R]>>;
export type TaskName<R extends Role> = keyof TasksOf<R> & string;

type Task = (...args: never[]) => unknown;
export type Args<R extends Role, Name extends TaskName<R>> = Parameters<Extract<TasksOf<R>[Name], Task>>;
export type Result<R extends Role, Name extends TaskName<R>> = Awaited<
  ReturnType<Extract<TasksOf<R>[Name], Task>>
>;

export interface Call {
  readonly id: number;
  /** Null asks for nothing, and so returns once the role has loaded. */
  readonly name: string | null;
  readonly args: readonly unknown[];
}
