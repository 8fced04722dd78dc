import compress from '@fastify/compress';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { COMPRESS_FROM_BYTES } from '../src/rules/limits.js';
import { accountRoutes } from './accounts/routes.js';
import { courseRoutes } from './courses/routes.js';
import { authenticate } from './http/authenticate.js';
import { failure } from './http/schemas.js';
import { takeTurns } from './http/takeTurns.js';
import { leaderboardRoutes } from './leaderboards/routes.js';
import { mediaRoutes } from './media/routes.js';
import { planRoutes } from './plans/routes.js';
import { syncRoutes } from './sync/routes.js';

const FEATURES = [
  accountRoutes,
  planRoutes,
  courseRoutes,
  leaderboardRoutes,
  syncRoutes,
  mediaRoutes,
];

// Replies here are never pages, so these few do the work of the web app's kilobyte of headers.
const HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'",
  'x-content-type-options': 'nosniff',
};

async function setHeaders(request, reply) {
  reply.headers(HEADERS);
  // HTTP/1.1 keeps a connection open unasked. Node's two headers that say so are a seventh of an
  // idle sync's reply.
  if (request.raw.httpVersion === '1.1' && reply.raw.shouldKeepAlive) {
    reply.raw.removeHeader('connection');
  }
}

const SECURITY = { required: [{ bearer: [] }], optional: [{}, { bearer: [] }], none: [] };

function describeRoute({ schema, route, ...rest }) {
  const security = SECURITY[route.config?.auth ?? 'required'];
  const response = { ...schema.response, '4xx': failure };
  return jsonSchemaTransform({ ...rest, route, schema: { ...schema, security, response } });
}

/** Everything under /api. */
export async function api(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Flashcard Study API', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: describeRoute,
  });
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    requestEncodings: ['gzip'],
    threshold: COMPRESS_FROM_BYTES,
  });

  app.removeContentTypeParser('text/plain');
  app.decorateRequest('userId', null);
  app.decorateRequest('token', null);
  takeTurns(app);
  app.addHook('onRequest', setHeaders);
  app.addHook('onRequest', authenticate);

  for (const feature of FEATURES) await app.register(feature);

  app.get(
    '/openapi.json',
    {
      config: { auth: 'none' },
      schema: { summary: 'This document', response: { 200: z.looseObject({}) } },
    },
    async () => app.swagger(),
  );
}
