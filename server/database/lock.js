/** Grants turns in the order of asking. `acquire` gives the function that ends the turn. */
export function createLock() {
  let lastTurn = Promise.resolve();

  function acquire() {
    const earlier = lastTurn;
    return new Promise((grant) => {
      lastTurn = new Promise((release) => earlier.then(() => grant(release)));
    });
  }

  async function run(work) {
    const release = await acquire();
    try {
      return await work();
    } finally {
      release();
    }
  }

  return { acquire, run };
}
