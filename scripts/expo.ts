import { join } from 'node:path';
import { ROOT, run } from './run';

export function expo(command: string, env: Readonly<Record<string, string>> = {}): Promise<void> {
  return run(`npx expo ${command}`, { cwd: join(ROOT, 'client'), env: { EXPO_NO_TELEMETRY: '1', ...env } });
}

/** Bundles the app for release, with no network. */
export function exportApp(options: string, folder: string): Promise<void> {
  return expo(`export ${options} --output-dir "${folder}"`, { EXPO_OFFLINE: '1', CI: '1' });
}
