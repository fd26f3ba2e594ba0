import { ensureServerBuilt } from './build';
import { runCommandLine } from './commandLine';

await ensureServerBuilt();
await runCommandLine(...process.argv.slice(2));
