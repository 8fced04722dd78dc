import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readDevelopmentSettings, readSettings } from './settings.js';

test('by default only a proxy on this machine is trusted, and no other site', () => {
  const { trustProxy, allowedOrigins, databaseUrl } = readSettings({}, {});
  assert.deepEqual(
    [trustProxy, allowedOrigins, databaseUrl],
    [['127.0.0.0/8', '::1'], [], undefined],
  );
  assert.equal(readSettings({}, { FLASHCARD_TRUST_PROXY: 'none' }).trustProxy, false);
});

test('proxies are addresses or ranges, and never everyone', () => {
  const proxiesOf = (text) => readSettings({}, { FLASHCARD_TRUST_PROXY: text }).trustProxy;
  assert.deepEqual(proxiesOf('127.0.0.1, 10.0.0.0/8,::1'), ['127.0.0.1', '10.0.0.0/8', '::1']);
  for (const text of ['true', '1', '0.0.0.0/0', '10.0.0.0/33', '10.0.0.0/8/8']) {
    assert.throws(() => proxiesOf(text), { name: 'OperatorError' }, text);
  }
});

test('origins match as a browser sends them, and are never everyone', () => {
  const originsOf = (text) => readSettings({}, { FLASHCARD_ALLOWED_ORIGINS: text }).allowedOrigins;
  assert.deepEqual(originsOf('https://Study.example.com/, http://localhost:8081'), [
    'https://study.example.com',
    'http://localhost:8081',
  ]);
  for (const text of ['*', 'study.example.com', 'localhost:8081']) {
    assert.throws(() => originsOf(text), { name: 'OperatorError' }, text);
  }
});

test('an unknown log level is named', () => {
  assert.throws(
    () => readSettings({}, { FLASHCARD_LOG_LEVEL: 'loud' }),
    /FLASHCARD_LOG_LEVEL takes/,
  );
});

test('the API for phones in development opens real data only when its folder is named', () => {
  const env = { DATABASE_URL: 'postgres://localhost/real' };
  const { dataDir, databaseUrl } = readDevelopmentSettings({}, env);
  assert.match(dataDir, /flashcard-study-dev/);
  assert.equal(databaseUrl, undefined);
  const named = readSettings({ data: 'real' }, env);
  assert.deepEqual(readDevelopmentSettings({ data: 'real' }, env), named);
  assert.deepEqual(readDevelopmentSettings({}, { ...env, FLASHCARD_DATA: 'real' }), named);
});

test("an account's limits are whole numbers from 1, and those not given keep their defaults", () => {
  const limitsOf = (text) => readSettings({}, { FLASHCARD_MAX_ITEMS: text }).accountLimits;
  assert.deepEqual([limitsOf('5000'), limitsOf('')], [{ items: 5000 }, {}]);
  for (const text of ['0', '5,000', '-1', 'none']) {
    assert.throws(() => limitsOf(text), /^OperatorError: FLASHCARD_MAX_ITEMS must be/, text);
  }
});
