/**
 * Logs name only these fields. Headers, bodies, query strings and the row that a database error
 * quotes could all hold a password, a token or an email address.
 */
export const loggerOptions = ({ level, stream }) => ({
  level,
  stream,
  serializers: {
    req: ({ method, url }) => ({ method, path: url.split('?')[0] }),
    err: ({ name, code, message, stack }) => ({ type: name, code, message, stack }),
  },
});
