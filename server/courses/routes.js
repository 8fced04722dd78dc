import { z } from 'zod';
import { missingTier } from '../../src/rules/plans.js';
import { Refusal } from '../../src/rules/Refusal.js';
import { slug } from '../../src/rules/study/submissions.js';
import { courseCollectionId } from '../../src/rules/sync/syncRows.js';
import { readPlanStatus } from '../plans/entitlements.js';
import { listCourses, requireCourse } from './catalog.js';
import { packedCourses, sendPacked } from './packedCourses.js';

const params = z.object({ id: slug });

const summary = z.object({
  id: z.string(),
  title: z.string(),
  subject: z.string(),
  description: z.string(),
  premium: z.boolean(),
  version: z.int(),
  digest: z.string().describe('Changes with the content, even if a restore repeats a version'),
  itemCount: z.int(),
});

const previewItem = z.object({
  id: z.string(),
  prompt: z.string(),
  answer: z.string(),
  promptLang: z.string(),
  answerLang: z.string(),
});

const item = previewItem.extend({
  distractors: z.array(z.string()),
  promptSayAs: z.string(),
  answerSayAs: z.string(),
  note: z.string().optional(),
  tags: z.array(z.string()).optional(),
});

/** A caller whose token has lapsed may well have the right, so they hear that first. */
const refuse = ({ token, userId }, code) => new Refusal(token && !userId ? 'unauthorized' : code);

export async function courseRoutes(app) {
  const { db, now } = app;
  const readPacked = packedCourses(db);

  const hasAdded = (userId, id) =>
    db
      .selectFrom('collections')
      .select('id')
      .where('userId', '=', userId)
      .where('id', '=', courseCollectionId(id))
      .where('deletedAt', 'is', null)
      .executeTakeFirst();

  /** An unpublished course is there only for the accounts that added it. */
  async function visibleCourse(request, extras) {
    const { userId, params } = request;
    const course = await requireCourse(db, params.id, extras);
    if (course.published || (userId && (await hasAdded(userId, course.id)))) return course;
    throw refuse(request, 'notFound');
  }

  app.get('/courses', {
    config: { auth: 'none' },
    schema: { summary: 'List the published courses', response: { 200: z.array(summary) } },
    handler: async () => (await listCourses(db)).filter(({ published }) => published),
  });

  app.get('/courses/:id', {
    config: { auth: 'optional' },
    schema: {
      summary: 'Read a course with a preview of its items',
      params,
      response: { 200: summary.extend({ preview: z.array(previewItem) }) },
    },
    async handler(request) {
      const course = await visibleCourse(request, ['preview']);
      return { ...course, preview: JSON.parse(course.preview) };
    },
  });

  app.get('/courses/:id/items', {
    compress: false,
    config: { auth: 'optional' },
    schema: {
      summary: 'Read a course with all its items; a premium one needs the Premium plan',
      params,
      response: { 200: summary.extend({ items: z.array(item) }) },
    },
    async handler(request, reply) {
      const { course, body } = await readPacked(await visibleCourse(request));
      const { userId } = request;
      const plan = userId ? (await readPlanStatus(db, userId, now())).plan : 'free';
      if (missingTier(plan, { action: 'addCourse', course }))
        throw refuse(request, 'premiumRequired');
      return sendPacked(request, reply, body);
    },
  });
}
