import { createApi } from '../../api/createApi.js';
import { testLibrary } from '../../storage/testing/testLibrary.js';
import { fetchMissingCourses } from '../courses.js';
import { syncLibrary } from '../syncLibrary.js';

export const RECOVERED = 'Recovered items';

const SHARED_COLUMNS = {
  collections: 'id, title, description, generation, created_at, updated_at, deleted_at, sync_state',
  items: `id, collection_id, position, prompt, answer, distractors, prompt_lang, answer_lang,
    prompt_say_as, answer_say_as, media_type, media_id, updated_at, deleted_at, sync_state,
    box, due_at`,
  progress: `item_id, collection_id, box, correct_count, wrong_count, last_seen_at, due_at,
    updated_at, sync_state`,
};

/**
 * A device signed in as `user`, with the real client and real SQLite. `requests` lists the sync
 * bodies that it sent, and `network(body, send)` may be replaced to delay, repeat or lose them.
 */
export async function testDevice(server, user, { now, file } = {}) {
  const local = await testLibrary({ ownerId: user.id, now, file });
  const { library, connection } = local;
  const client = createApi({ baseUrl: server.url, getToken: () => user.token });
  const api = {
    ...client,
    sync(body, options) {
      device.requests.push(body);
      return device.network(body, () => client.sync(body, options));
    },
  };
  const context = { library, api, recoveredTitle: RECOVERED };
  const device = {
    ...local,
    api,
    client,
    context,
    requests: [],
    network: (body, send) => send(),

    async sync() {
      await syncLibrary(context);
      await fetchMissingCourses(library, api, { withheld: new Set() });
    },

    /** All that must be the same on every device once they have synced. */
    rows: () =>
      Object.fromEntries(
        Object.entries(SHARED_COLUMNS).map(([table, columns]) => [
          table,
          connection.raw
            .prepare(`SELECT ${columns} FROM ${table} WHERE owner_id = ? ORDER BY 1`)
            .all(user.id),
        ]),
      ),
  };
  return device;
}

export async function syncInTurn(...devices) {
  for (const device of devices) await device.sync();
}
