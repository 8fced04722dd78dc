import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { ensureInstalled } from './lib/install.js';
import { ROOT } from './lib/run.js';

// Arguments other than --data go to `expo start`.
// With its --localhost, the API stays off the network too.
const expoArguments = process.argv.slice(2);
const dataAt = expoArguments.indexOf('--data');
const [, data] = dataAt < 0 ? [] : expoArguments.splice(dataAt, 2);
const host = expoArguments.includes('--localhost') ? '127.0.0.1' : '0.0.0.0';

async function startApi() {
  // Imported late, because the packages may only just have been installed.
  const { OperatorError } = await import('../server/OperatorError.js');
  const { DEFAULT_PORT, readDevelopmentSettings } = await import('../server/settings.js');
  const { startServer } = await import('../server/start.js');
  try {
    const settings = readDevelopmentSettings({ data });
    // Expo serves the web app from a port of its own.
    const allowedOrigins = [...settings.allowedOrigins, /^http:\/\/localhost:\d+$/];
    const server = await startServer({ ...settings, host, allowedOrigins, webRoot: undefined });
    console.log(
      `The API is running at ${server.url}, without HTTPS: use a network that you trust.`,
    );
    console.log(`Data folder: ${settings.dataDir}`);
    return server;
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    const isBusy = error.cause?.code === 'EADDRINUSE';
    console.error(
      isBusy ? `Port ${DEFAULT_PORT} is in use. Stop \`npm start\` first.` : error.message,
    );
    process.exit(1);
  }
}

await ensureInstalled();
const api = process.env.EXPO_PUBLIC_API_URL ? null : await startApi();

const expo = spawn(process.execPath, ['node_modules/expo/bin/cli', 'start', ...expoArguments], {
  cwd: ROOT,
  stdio: 'inherit',
});
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal));
const [exitCode] = await once(expo, 'exit');
await api?.close();
process.exitCode = exitCode ?? 0;
