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

function toRefusal(error) {
  if (error instanceof Refusal) return error;
  const isClientFault = error.statusCode >= 400 && error.statusCode < 500;
  return isClientFault ? new Refusal(CODES[error.statusCode] ?? 'badRequest') : null;
}

/** Every failure leaves as `{ code, details }`, and never with the text of an exception. */
export function sendError(error, request, reply) {
  const refusal = toRefusal(error);
  if (!refusal) {
    request.log.error({ err: error }, 'request failed');
    return reply.code(500).send({ code: 'serverError', details: {} });
  }
  const { code, details } = refusal;
  if (code === 'throttled') reply.header('retry-after', details.retryAfterSeconds);
  if (code === 'unauthorized') reply.header('www-authenticate', 'Bearer');
  return reply.code(STATUSES[code] ?? 400).send({ code, details });
}
