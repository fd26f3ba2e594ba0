import { workerData } from 'piscina';
import { perform, ROLES, type Call, type Role } from './roles';

const loading: Promise<object> = ROLES[workerData as Role]();
// A fault in loading is each task's to report: once a thread has failed to start, Piscina leaves tasks waiting.
await loading.catch(() => null);

export default async function answer(call: Call): Promise<unknown> {
  return perform(await loading, call);
}
