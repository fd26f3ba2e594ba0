import { ensureAllBuilt } from './build';
import { runCommandLine } from './commandLine';

const LOOPBACK = /^(localhost|127(\.\d+){3}|::1)$/;

await ensureAllBuilt();
// A test purchase is free premium, so it is offered only where nobody else can connect.
if (LOOPBACK.test(process.env.HOST || 'localhost')) process.env.TEST_STORE ??= '1';
process.env.LOG_LEVEL ??= 'warn';
await runCommandLine('serve');
