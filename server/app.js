import cors from '@fastify/cors';
import Fastify from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import { LIMITS } from '../src/rules/limits.js';
import { Refusal } from '../src/rules/Refusal.js';
import { MINUTE } from '../src/rules/time.js';
import { api } from './api.js';
import { closeGracefully } from './http/closeGracefully.js';
import { sendError } from './http/errors.js';
import { addHealthCheck } from './http/health.js';
import { loggerOptions } from './http/logger.js';
import { validatorCompiler } from './http/schemas.js';
import { webApp } from './http/webApp.js';
import { LOOPBACK } from './settings.js';

/** A browser that was given a malformed address gets the app instead of an error in JSON. */
function answerBadAddress(error, request, reply) {
  const wantsPage =
    !request.url.startsWith('/api/') && request.headers.accept?.includes('text/html');
  return wantsPage ? reply.redirect('/') : sendError(error, request, reply);
}

/** Builds the server on an open database, without listening. Routes find the rest in `settings`. */
export async function buildApp({ db, now = Date.now, ...settings }) {
  const { webRoot, trustProxy = LOOPBACK, allowedOrigins = [], logLevel, logStream } = settings;
  const app = Fastify({
    bodyLimit: LIMITS.requestBytes,
    // Long enough to send the largest video over a poor connection.
    requestTimeout: 15 * MINUTE,
    trustProxy,
    forceCloseConnections: false,
    logger: logLevel && loggerOptions({ level: logLevel, stream: logStream }),
    frameworkErrors: answerBadAddress,
  });
  app.decorate('db', db).decorate('now', now).decorate('settings', settings);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  closeGracefully(app);

  if (allowedOrigins.length > 0) {
    const methods = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'];
    await app.register(cors, { origin: allowedOrigins, methods, maxAge: 3600 });
  }

  addHealthCheck(app);
  await app.register(api, { prefix: '/api' });

  if (webRoot) {
    await app.register(webApp, { webRoot });
  } else {
    app.setNotFoundHandler(() => {
      throw new Refusal('notFound');
    });
  }
  return app;
}
