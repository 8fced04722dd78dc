import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import envPaths from 'env-paths';

export const DEFAULT_HOST = '127.0.0.1';
export const DEFAULT_PORT = 4380;

const list = (text = '') => text.split(/[\s,]+/).filter(Boolean);

/** The operator's settings, from the environment and the command line's `--data`. */
export function readSettings({ data } = {}, env = process.env) {
  const defaultDataDir = envPaths('flashcard-study', { suffix: '' }).data;
  const proxies = list(env.FLASHCARD_TRUST_PROXY);
  return {
    dataDir: resolve(data || env.FLASHCARD_DATA || defaultDataDir),
    databaseUrl: env.DATABASE_URL || undefined,
    webRoot: env.FLASHCARD_WEB_ROOT || fileURLToPath(new URL('../dist', import.meta.url)),
    trustProxy: proxies.length > 0 && proxies,
    allowedOrigins: list(env.FLASHCARD_ALLOWED_ORIGINS),
    logLevel: env.FLASHCARD_LOG_LEVEL || 'warn',
  };
}
