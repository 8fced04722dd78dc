/** Runs writes in order. One that fails stays first in line until a later try succeeds. */
export function createSaveQueue(onError) {
  const waiting = [];
  let running = null;

  async function drain() {
    try {
      while (waiting.length > 0) {
        await waiting[0]();
        waiting.shift();
      }
      running = null;
      onError(null);
    } catch (error) {
      running = null;
      onError(error);
    }
  }

  function flush() {
    if (waiting.length > 0) running ??= Promise.resolve().then(drain);
    return running ?? Promise.resolve();
  }

  return {
    flush,
    add(write) {
      waiting.push(write);
      flush();
    },
  };
}
