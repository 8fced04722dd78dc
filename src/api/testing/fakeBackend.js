import { Refusal } from '../../rules/Refusal.js';
import { cannedCourses } from './cannedCourses.js';
import { fakeAccounts } from './fakeAccounts.js';
import { fakeCourses } from './fakeCourses.js';
import { createFakeSync } from './fakeSync.js';

const OPEN_TO_GUESTS = ['signUp', 'signIn', 'listCourses', 'getCourse', 'getCourseItems'];

const overTheWire = (value) => value && JSON.parse(JSON.stringify(value));

/** A server in memory. Each `createApi` is one device's client, with the real client's methods. */
export function createFakeBackend({ now = Date.now, courses = cannedCourses() } = {}) {
  const world = { now, courses, users: new Set(), tokens: new Map() };
  const countEntitlements = (userId) =>
    [...world.users].find(({ id }) => id === userId).entitlements.length;
  const library = createFakeSync({ now, countEntitlements });
  const handlers = {
    ...fakeAccounts(world),
    ...fakeCourses(world),
    sync: ({ user }, body) => library.sync(user.id, body),
  };
  const failures = [];
  let isOffline = false;

  async function answer(method, token, argument) {
    const planned = failures.findIndex((failure) => failure.method === method);
    if (planned >= 0) throw new Refusal(failures.splice(planned, 1)[0].code);
    if (isOffline) throw new Refusal('offline');
    const user = world.tokens.get(token);
    if (!user && !OPEN_TO_GUESTS.includes(method)) throw new Refusal('unauthorized');
    return overTheWire(await handlers[method]({ user, token }, overTheWire(argument)));
  }

  function createApi({ getToken, onUnauthorized } = {}) {
    async function call(method, argument) {
      const token = await getToken?.();
      return answer(method, token, argument).catch((error) => {
        if (error.code === 'unauthorized' && token) onUnauthorized?.(token);
        throw error;
      });
    }
    const calls = Object.keys(handlers).map((method) => [method, (input) => call(method, input)]);
    // Nothing is compressed on the way to this server, so there is nothing to do early.
    return { ...Object.fromEntries(calls), prepareSync: () => {} };
  }

  return {
    createApi,
    courses,
    /** The next call of `method` is refused with `code`, and changes nothing. */
    failNext: (method, code = 'offline') => void failures.push({ method, code }),
    setOffline: (value) => void (isOffline = value),
  };
}
