import { seededRandom } from '../../rules/random.js';
import { addCollection, numberedItems, testLibrary } from '../../storage/testing/testLibrary.js';
import { collectionRound, readToday, todaysRound } from '../rounds.js';
import { sequelTo } from '../sequel.js';
import { startSession } from '../session.js';

const ANSWER_MS = 5000;

/** Answers the card in view, in any mode. */
export function answerCard(session, rightly) {
  const { mode, question } = session.store.getState();
  const { rightIndex } = question;
  if (mode === 'quickpick') return session.judge((rightIndex === 0) === rightly);
  if (mode !== 'flashcards') return session.choose(rightly ? rightIndex : (rightIndex + 1) % 4);
  session.flip();
  session.rate(rightly);
}

/** A library under a clock that starts at a local `time`, and moves when it is set or answered. */
export async function testLearner({ time = '2027-03-01T09:00', plan = 'free', seed = 1 } = {}) {
  let now = new Date(time).getTime();
  const { library } = await testLibrary({ now: () => now });
  const random = seededRandom(seed);
  const today = (asked) => readToday(library, plan, asked);

  async function start(params = { chain: 'today' }) {
    const asked = { length: 10, ...params };
    const { request, ...round } =
      asked.chain === 'today'
        ? todaysRound(library, asked, await today(asked))
        : await collectionRound(library, asked, {
            collection: await library.collections.get(asked.collectionId),
            plan,
          });
    return startSession(library, request, { ...round, random });
  }

  /** Plays a round, getting right the prompts that it `knows`. Gives what Results would show. */
  async function play(params, knows = () => true) {
    const session = await start(params);
    const state = session.store.getState;
    while (state().phase !== 'finished') {
      answerCard(session, knows(state().question.prompt.text));
      session.next();
      await session.save();
      now += ANSWER_MS;
    }
    const record = await library.sessions.get(state().recordId);
    const missed = await library.items.getMany(record.report.missed);
    const { request, collection } = session;
    return {
      ...record,
      ...(await sequelTo(library, { id: record.id, request, missed }, plan)),
      request,
      title: collection.title,
      prompts: state().answers.map(({ question }) => question.prompt.text),
    };
  }

  return {
    library,
    today,
    start,
    play,
    setClock: (to) => (now = new Date(to).getTime()),

    add(title, items) {
      now += 1;
      return addCollection(library, Array.isArray(items) ? items : numberedItems(items), title);
    },

    /** Plays Today until it is done, and gives its rounds. */
    async finishDay(knows) {
      const rounds = [];
      while ((await today())?.next) rounds.push(await play({ chain: 'today' }, knows));
      return rounds;
    },
  };
}

/** A `knows` that misses each of these prompts once. */
export function missingOnce(...prompts) {
  const toMiss = new Set(prompts);
  return (prompt) => !toMiss.delete(prompt);
}
