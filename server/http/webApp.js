import { basename, extname, relative, resolve, sep } from 'node:path';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import { Refusal } from '../../src/rules/Refusal.js';

const HASHED_FOLDERS = ['_expo/static/', 'assets/'];

const CONTENT_POLICY = {
  defaultSrc: ["'none'"],
  // SQLite runs as WebAssembly in a worker.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  workerSrc: ["'self'"],
  // react-native-web writes its styles at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
  // Picked and stored media are read back through blob: and data: addresses.
  connectSrc: ["'self'", 'blob:', 'data:'],
  imgSrc: ["'self'", 'blob:', 'data:'],
  mediaSrc: ["'self'", 'blob:', 'data:'],
  fontSrc: ["'self'"],
  manifestSrc: ["'self'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

const isHashed = (path) => HASHED_FOLDERS.some((folder) => path.startsWith(folder));

/** A missing file must stay a 404: the app's page in its place would be cached as a script. */
function isAppAddress({ method, url, headers }) {
  const path = url.slice(1).split('?')[0];
  if (!['GET', 'HEAD'].includes(method) || /^api(\/|$)/.test(path) || isHashed(path)) return false;
  return extname(path) === '' || Boolean(headers.accept?.includes('text/html'));
}

/** Serves the web build, and its index.html for every address that the app routes itself. */
export async function webApp(app, { webRoot }) {
  const root = resolve(webRoot);
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    strictTransportSecurity: { includeSubDomains: false },
  });
  await app.register(fastifyStatic, {
    root,
    // Expo keeps an asset's source path, which may pass through a hidden folder.
    allowedPath: (path) => !basename(path).startsWith('.'),
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, file) {
      const lasts = isHashed(relative(root, file).replaceAll(sep, '/'));
      response.setHeader('cache-control', lasts ? 'max-age=31536000, immutable' : 'no-cache');
      response.setHeader('vary', 'accept-encoding');
    },
  });
  app.setNotFoundHandler((request, reply) => {
    if (!isAppAddress(request)) throw new Refusal('notFound');
    return reply.sendFile('index.html');
  });
}
