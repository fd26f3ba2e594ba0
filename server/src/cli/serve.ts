import { isIPv6 } from 'node:net';
import { hasWebApp } from '../http/webApp';
import { readServerSettings, type ServerSettings } from '../settings/server';
import { startServer, type RunningServer } from '../start';
import { createLog } from '../support/log';
import { optimiseOnlyHotWebAssembly } from './webAssembly';

const SHOWN_AS_LOCALHOST = ['127.0.0.1', '0.0.0.0', '::'];

function startUpLines(
  { host, webDir, database, stores }: ServerSettings,
  { port, services }: RunningServer,
): string[] {
  const name = SHOWN_AS_LOCALHOST.includes(host) ? 'localhost' : isIPv6(host) ? `[${host}]` : host;
  return [
    `Algebra Photo Solver is ready at http://${name}:${port}`,
    `Solving with ${services.solver.description}.`,
    `Data is kept in ${database.url === null ? database.dataDir : 'PostgreSQL'}.`,
    ...(stores.testStore ? ['The stand-in store is on: anyone can get premium with a test purchase.'] : []),
    ...(hasWebApp(webDir) ? [] : [`There is no web build in ${webDir}, so only the API is served.`]),
  ];
}

export async function serve(): Promise<void> {
  optimiseOnlyHotWebAssembly();
  const settings = readServerSettings(process.env);
  // The log has standard error to itself, and the lines meant for a person go to standard output.
  const log = createLog(settings.logLevel, process.stderr);
  const server = await startServer(settings, log);
  console.log(startUpLines(settings, server).join('\n'));

  // A terminal's Ctrl-C arrives twice under npm, which passes it on as well, so later signals change nothing.
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  log.info('stopping once the solves under way have finished');
  await server.close();
}
