import { Refusal } from '../../src/rules/Refusal.js';

/** The HTTP status of each refusal. Any other is a 400. Only a refused token gets a 401. */
const STATUSES = {
  unauthorized: 401,
  wrongCredentials: 403,
  wrongPassword: 403,
  premiumRequired: 403,
  notFound: 404,
  emailTaken: 409,
  referralUsed: 409,
  tooManyPurchases: 409,
  mediaUnused: 409,
  tooLarge: 413,
  imageTooLarge: 413,
  mediaQuota: 413,
  mediaFormat: 415,
  unsupportedType: 415,
  badRange: 416,
  throttled: 429,
};

/** Codes for what Fastify refuses before a route runs. */
const CODES = { 404: 'notFound', 413: 'tooLarge', 415: 'unsupportedType' };

/** Failures that are no bug, by the codes that Node, SQLite and PostgreSQL give them. */
const STORAGE_FAULTS = {
  diskFull: { codes: /^(ENOSPC|EDQUOT|SQLITE_FULL|53100)$/, status: 507, log: 'the disk is full' },
  diskError: {
    codes: /^(EIO|EROFS|EFBIG|SQLITE_(IOERR|READONLY).*|58030)$/,
    status: 507,
    log: 'the disk is full or failing',
  },
  busy: { codes: /^(SQLITE_BUSY.*|55P03)$/, status: 503, log: 'another process holds a lock' },
};

export const storageFaultOf = ({ code }) =>
  Object.keys(STORAGE_FAULTS).find((fault) => STORAGE_FAULTS[fault].codes.test(code));

function sendServerError(error, request, reply) {
  const cause = storageFaultOf(error);
  const { status = 500, log = 'request failed' } = STORAGE_FAULTS[cause] ?? {};
  request.log.error({ err: error }, log);
  return reply.code(status).send({ code: 'serverError', details: { cause } });
}

function toRefusal(error) {
  if (error instanceof Refusal) return error;
  const isClientFault = error.statusCode >= 400 && error.statusCode < 500;
  return isClientFault ? new Refusal(CODES[error.statusCode] ?? 'badRequest') : null;
}

/** Every failure leaves as `{ code, details }`, and never with the text of an exception. */
export function sendError(error, request, reply) {
  const refusal = toRefusal(error);
  if (!refusal) return sendServerError(error, request, reply);
  const { code, details } = refusal;
  if (code === 'throttled') reply.header('retry-after', details.retryAfterSeconds);
  if (code === 'unauthorized') reply.header('www-authenticate', 'Bearer');
  return reply.code(STATUSES[code] ?? 400).send({ code, details });
}
