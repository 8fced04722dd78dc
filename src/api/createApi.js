import { createTransport } from './createTransport.js';

const coursePath = (id) => `/courses/${encodeURIComponent(id)}`;

/**
 * The server's calls. A failure rejects with a Refusal that has the server's code, or `offline`.
 * `onUnauthorized` gets the token that was refused, which by then may no longer be the current one.
 * The last argument of each call may hold a `signal`.
 */
export function createApi(settings) {
  const { send, prepare } = createTransport(settings);
  const plain = (method, path, traits) => (options) => send({ method, path, ...traits }, options);
  const withBody = (method, path, traits) => (body, options) =>
    send({ method, path, body, ...traits }, options);

  return {
    signUp: withBody('POST', '/auth/sign-up', { anonymous: true }),
    signIn: withBody('POST', '/auth/sign-in', { anonymous: true }),
    signOut: plain('DELETE', '/auth/token'),

    getAccount: plain('GET', '/account'),
    updateAccount: withBody('PATCH', '/account'),
    changePassword: withBody('PUT', '/account/password'),
    deleteAccount: plain('DELETE', '/account'),

    listCourses: plain('GET', '/courses', { anonymous: true }),
    getCourse: (id, options) => send({ method: 'GET', path: coursePath(id) }, options),
    getCourseItems: (id, options) =>
      send({ method: 'GET', path: `${coursePath(id)}/items`, slow: true }, options),

    sync: withBody('POST', '/sync', { slow: true }),
    prepareSync: prepare,

    submitSession({ id, courseId, mode, startedAt, endedAt, score, correct, total }, options) {
      const body = { id, courseId, mode, startedAt, endedAt, score, correct, total };
      return send({ method: 'POST', path: '/sessions', body }, options);
    },
    withdrawSession: (id, options) =>
      send({ method: 'DELETE', path: `/sessions/${encodeURIComponent(id)}` }, options),
    getLeaderboard({ courseId, mode, period }, options) {
      const board = [courseId, mode, period].map(encodeURIComponent).join('/');
      return send({ method: 'GET', path: `/leaderboards/${board}` }, options);
    },

    redeemReferral: (code, options) =>
      send({ method: 'POST', path: '/referrals', body: { code } }, options),
    reportPurchase: withBody('POST', '/purchases'),
    getEntitlements: plain('GET', '/entitlements'),
  };
}
