import { createApi } from '../../api/createApi.js';
import { byKind } from '../../rules/sync/tables.js';
import { testLibrary } from '../../storage/testing/testLibrary.js';
import { fetchMissingCourses } from '../courses.js';
import { syncLibrary } from '../syncLibrary.js';

export const RECOVERED = 'Recovered items';

/** Leaves out what may differ between devices that agree. */
function shared({ refusal, is_unsent, course_version, course_digest, stamps, ...columns }) {
  return { ...columns, stamps: stamps && JSON.parse(stamps) };
}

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
      byKind((kind) =>
        connection.raw
          .prepare(`SELECT * FROM ${kind} WHERE owner_id = ? ORDER BY id`)
          .all(user.id)
          .map(shared),
      ),
  };
  return device;
}

export async function syncInTurn(...devices) {
  for (const device of devices) await device.sync();
}
