import { extensionOf, MEDIA_LOOKUP_IDS } from '../rules/media.js';

// Sending the same file again would get the same answer. `tooLarge` comes from a proxy.
const FINAL_REFUSALS = ['mediaFormat', 'imageTooLarge', 'videoTooLarge', 'tooLarge'];
const MOST_FAILURES_IN_A_ROW = 3;

/** One bad file does not stop the rest, but several in a row mean that the connection is gone. */
async function transferEach(queue, signal, transfer) {
  let hasFailed = false;
  let failuresInARow = 0;
  for (const file of queue) {
    if (signal.aborted) break;
    try {
      await transfer(file);
      failuresInARow = 0;
    } catch (error) {
      hasFailed = true;
      failuresInARow += 1;
      if (error.code === 'unauthorized' || failuresInARow === MOST_FAILURES_IN_A_ROW) throw error;
    }
  }
  return hasFailed;
}

/**
 * Sends the files that the server's items use and the server lacks. The server is asked each time,
 * so a file that it has lost is sent again like any other. Gives whether to try again later.
 */
export async function uploadMissing({ media, api, signal, status }) {
  status.setState({ isSending: true });
  const reply = await api.reconcile({ signal });
  const waiting = await media.find(reply.missing);
  const earlier = status.getState().refused;
  const refusedForGood = waiting.filter(({ id }) => FINAL_REFUSALS.includes(earlier[id]));
  const refused = Object.fromEntries(refusedForGood.map(({ id }) => [id, earlier[id]]));
  let { freeBytes } = reply;
  status.setState({ toSend: waiting.length });

  async function send(file) {
    if (refused[file.id]) return;
    if (file.bytes > freeBytes) {
      refused[file.id] = 'mediaQuota';
      return;
    }
    try {
      await api.upload(file, { signal });
      freeBytes -= file.bytes;
      status.setState(({ toSend }) => ({ toSend: toSend - 1 }));
    } catch (error) {
      if (!FINAL_REFUSALS.includes(error.code)) throw error;
      refused[file.id] = error.code;
    }
  }

  try {
    const hasFailed = await transferEach(waiting, signal, send);
    status.setState({ isSending: hasFailed });
    return hasFailed;
  } finally {
    status.setState({ refused });
  }
}

/** Empties `files`, a Map by id, giving first whichever is on screen by then. */
function* onScreenFirst(files, heldIds) {
  while (files.size > 0) {
    const id = heldIds().find((held) => files.has(held)) ?? files.keys().next().value;
    yield files.get(id);
    files.delete(id);
  }
}

/** Fetches the files that items use and this device lacks. Gives whether any are still to come. */
export async function downloadAbsent({ media, api, signal, status, heldIds }) {
  const absent = await media.listAbsent();
  const offered = [];
  for (let start = 0; start < absent.length; start += MEDIA_LOOKUP_IDS) {
    const { files } = await api.lookUp(absent.slice(start, start + MEDIA_LOOKUP_IDS), { signal });
    offered.push(...files.filter((file) => extensionOf(file.mimeType)));
  }
  offered.sort((first, second) => first.bytes - second.bytes);

  const queue = onScreenFirst(new Map(offered.map((file) => [file.id, file])), heldIds);
  status.setState({ toFetch: offered.length });
  const hasFailed = await transferEach(queue, signal, async (file) => {
    await media.add(file, (name) => api.download({ ...file, name }, { signal }));
    status.setState(({ toFetch }) => ({ toFetch: toFetch - 1 }));
  });
  return hasFailed || offered.length < absent.length;
}
