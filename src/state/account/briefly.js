const PATIENCE_MS = 1000;

/** Gives a call to the server a moment to finish. A learner never waits longer, nor hears it fail. */
export const briefly = (call) =>
  new Promise((resolve) => {
    const timer = setTimeout(resolve, PATIENCE_MS);
    call.then(resolve, resolve).finally(() => clearTimeout(timer));
  });
