const GRACE_MS = 5000;
const CHECK_MS = 20;

/**
 * Ends every connection once the running requests are answered, or their time is up. Left alone,
 * Node would also wait for the connections that browsers hold open in case they need them.
 */
export function closeGracefully(app) {
  let running = 0;
  app.server.prependListener('request', (request, response) => {
    running += 1;
    response.once('close', () => (running -= 1));
  });

  let timer;
  app.addHook('preClose', async () => {
    const deadline = performance.now() + GRACE_MS;
    timer = setInterval(() => {
      if (running === 0 || performance.now() > deadline) app.server.closeAllConnections();
    }, CHECK_MS);
  });
  app.addHook('onClose', async () => clearInterval(timer));
}
