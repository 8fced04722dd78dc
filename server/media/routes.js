import fastifyStatic from '@fastify/static';
import { z } from 'zod';
import { MEDIA_LOOKUP_IDS } from '../../src/rules/media.js';
import { Refusal } from '../../src/rules/Refusal.js';
import { backgroundTask } from '../backgroundTask.js';
import { noContent } from '../http/schemas.js';
import { accountFiles } from './files.js';
import { receiveUpload, refuseOversize } from './receiveUpload.js';
import { sweepMedia } from './sweepMedia.js';

const DEFAULT_QUOTA_BYTES = 2 * 1024 ** 3;
// Unfinished uploads are outside the quota, so their number is what bounds them.
const UPLOADS_AT_ONCE = 4;

// The id becomes a file's name, on file systems that ignore letter case too.
const params = z.object({ id: z.string().regex(/^[0-9a-f-]{36}$/, 'invalid') });
const storedFile = z.object({ id: z.string(), mimeType: z.string(), bytes: z.int() });

const fileContent = (description) => ({
  description,
  content: { 'image/*': { schema: z.file() }, 'video/*': { schema: z.file() } },
});

async function uploadRoute(app, { filesOf }) {
  const running = new Set();
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (request, stream, done) => done(null));

  app.put(
    '/media/files/:id',
    {
      decompress: false,
      schema: {
        summary: 'Store the image or video that a synced item uses',
        params,
        consumes: ['application/octet-stream'],
        body: z.unknown().describe('The file'),
        response: noContent,
      },
    },
    async (request, reply) => {
      const { id } = request.params;
      const files = filesOf(request);
      const bytes = Number(request.headers['content-length'] ?? 0);
      refuseOversize(bytes);
      await files.checkRoom({ id, bytes });
      if (
        [...running].filter(({ userId }) => userId === request.userId).length >= UPLOADS_AT_ONCE
      ) {
        throw new Refusal('throttled', { retryAfterSeconds: 10 });
      }
      running.add(request);
      await receiveUpload(request.raw, app.settings.dataDir, (path, file) =>
        files.keep(path, { id, ...file }),
      ).finally(() => running.delete(request));
      return reply.code(204).send();
    },
  );
}

export async function mediaRoutes(app) {
  const { dataDir, mediaQuotaBytes = DEFAULT_QUOTA_BYTES } = app.settings;
  const settings = { dataDir, mediaQuotaBytes };
  const filesOf = ({ userId }) => accountFiles(app.db, settings, userId);
  backgroundTask(app, 'media sweep', (signal) =>
    sweepMedia(app.db, settings, { now: app.now(), signal }),
  );
  await app.register(fastifyStatic, { serve: false, cacheControl: false, contentType: false });
  await app.register(uploadRoute, { filesOf });

  app.get(
    '/media/files/:id',
    {
      compress: false,
      schema: {
        summary: 'One of your files, whole or the part that a Range header names',
        params,
        response: { 200: fileContent('The file'), 206: fileContent('The range of it') },
      },
      errorHandler(error, request, reply) {
        reply.removeHeader('content-type');
        if (error.statusCode !== 416) throw error;
        reply.headers(error.headers);
        throw new Refusal('badRange');
      },
    },
    async (request, reply) => {
      const files = filesOf(request);
      const [file] = await files.find([request.params.id]);
      if (!file) throw new Refusal('notFound');
      return reply.type(file.mimeType).sendFile(file.id, files.folder);
    },
  );

  app.post(
    '/media/lookup',
    {
      schema: {
        summary: 'Which of these files can be fetched',
        body: z.object({
          ids: z
            .array(z.string().regex(/^[\w.~-]{1,200}$/, 'invalid'))
            .min(1)
            .max(MEDIA_LOOKUP_IDS),
        }),
        response: { 200: z.object({ files: z.array(storedFile) }) },
      },
    },
    async (request) => ({ files: await filesOf(request).find(request.body.ids) }),
  );

  app.post(
    '/media/reconcile',
    {
      schema: {
        summary: 'Remove the files that no item uses, and list those that are missing',
        response: { 200: z.object({ missing: z.array(z.string()), freeBytes: z.int() }) },
      },
    },
    (request) => filesOf(request).reconcile(),
  );
}
