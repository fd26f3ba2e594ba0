// The entry of a worker thread when the server runs from source: Node's --import does not reach threads.
// The build puts a bundle of tasks.ts in this file's place.
import { register } from 'tsx/esm/api';

register();

export default (await import('./tasks.ts')).default;
