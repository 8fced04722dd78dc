import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import envPaths from 'env-paths';
import { OperatorError } from './OperatorError.js';

export const DEFAULT_HOST = '127.0.0.1';
export const DEFAULT_PORT = 4380;
export const LOOPBACK = ['127.0.0.0/8', '::1'];

const list = (text = '') => text.split(/[\s,]+/).filter(Boolean);

function readWholeNumber(env, name) {
  if (!env[name]) return undefined;
  if (/^\d{1,9}$/.test(env[name])) return Number(env[name]);
  throw new OperatorError(`${name} must be a whole number, not "${env[name]}".`);
}

function readAccountLimits(env) {
  const limits = ['collections', 'items', 'answers'].map((kind) => {
    const name = `FLASHCARD_MAX_${kind.toUpperCase()}`;
    const limit = readWholeNumber(env, name);
    // Elsewhere 0 often stands for no limit. Here it would refuse everything.
    if (limit === 0) throw new OperatorError(`${name} must be at least 1.`);
    return [kind, limit];
  });
  return Object.fromEntries(limits.filter(([, limit]) => limit));
}

const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug', 'trace'];

function isAddressRange(text) {
  const [, address, prefix = 1] = /^([^/]+)(?:\/(\d+))?$/.exec(text) ?? [];
  return prefix >= 1 && prefix <= { 4: 32, 6: 128 }[isIP(address)];
}

function readProxies(text) {
  if (text === 'none') return false;
  const proxies = list(text);
  if (!proxies.every(isAddressRange)) {
    throw new OperatorError(
      'FLASHCARD_TRUST_PROXY takes addresses or ranges, such as 127.0.0.1,10.0.0.0/8, or none.',
    );
  }
  return proxies.length > 0 ? proxies : LOOPBACK;
}

/** As a browser sends it, whatever the letter case or the path of what was typed. */
function readOrigin(text) {
  if (/^https?:/i.test(text) && URL.canParse(text)) return new URL(text).origin;
  throw new OperatorError(
    'FLASHCARD_ALLOWED_ORIGINS takes origins, such as https://study.example.com.',
  );
}

function readLogLevel(text) {
  if (LOG_LEVELS.includes(text)) return text;
  throw new OperatorError(`FLASHCARD_LOG_LEVEL takes one of ${LOG_LEVELS.join(', ')}.`);
}

const userDataFolder = (name) => envPaths(name, { suffix: '' }).data;

/** The operator's settings, from the environment and the command line's `--data`. */
export function readSettings({ data } = {}, env = process.env) {
  const mediaQuota = readWholeNumber(env, 'FLASHCARD_MEDIA_QUOTA_MB');
  return {
    dataDir: resolve(data || env.FLASHCARD_DATA || userDataFolder('flashcard-study')),
    databaseUrl: env.DATABASE_URL || undefined,
    webRoot: env.FLASHCARD_WEB_ROOT || fileURLToPath(new URL('../dist', import.meta.url)),
    trustProxy: readProxies(env.FLASHCARD_TRUST_PROXY),
    allowedOrigins: list(env.FLASHCARD_ALLOWED_ORIGINS).map(readOrigin),
    mediaQuotaBytes: mediaQuota && mediaQuota * 1024 * 1024,
    accountLimits: readAccountLimits(env),
    logLevel: readLogLevel(env.FLASHCARD_LOG_LEVEL || 'warn'),
  };
}

/** For `npm run phone`, whose API has no HTTPS: it opens real data only if its folder is named. */
export function readDevelopmentSettings({ data } = {}, env = process.env) {
  if (data || env.FLASHCARD_DATA) return readSettings({ data }, env);
  const settings = readSettings({ data: userDataFolder('flashcard-study-dev') }, env);
  return { ...settings, databaseUrl: undefined };
}
