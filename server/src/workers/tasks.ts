import { parentPort } from 'node:worker_threads';
import { workerData } from 'piscina';
import { ROLES, type Call, type Role } from './roles';

const loading: Promise<object> = ROLES[workerData as Role]();
// A fault in loading is each task's to report: once a thread has failed to start, Piscina leaves tasks waiting.
await loading.catch(() => null);

export default async function answer({ id, name, args }: Call): Promise<unknown> {
  const tasks = await loading;
  if (name === null) return null;
  parentPort?.postMessage(id);
  return Reflect.apply(Reflect.get(tasks, name), undefined, args);
}
