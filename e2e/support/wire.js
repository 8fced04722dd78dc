import { once } from 'node:events';
import http from 'node:http';

/** A proxy before the app's server, which sees what a page and all of its workers download. */
export async function tapWire(serverUrl) {
  const requests = [];
  const sockets = [];
  let held;
  const proxy = http.createServer(async (request, response) => {
    const { url, method, headers } = request;
    requests.push(url);
    if (url.endsWith('.js') && requests.some((earlier) => earlier.endsWith('.wasm'))) await held;
    const onward = http.request(`${serverUrl}${url}`, { method, headers }, (reply) => {
      reply.pipe(response.writeHead(reply.statusCode, reply.headers));
    });
    request.pipe(onward).on('error', () => response.destroy());
  });
  proxy.on('connection', (socket) => sockets.push(socket));
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    requests,
    /** Both directions, headers included. */
    bytes: () => sockets.reduce((sum, socket) => sum + socket.bytesRead + socket.bytesWritten, 0),
    /** Keeps back every script that follows SQLite, until the function it gives is called. */
    holdLaterFiles() {
      let letThrough;
      held = new Promise((resolve) => (letThrough = resolve));
      return letThrough;
    },
    close() {
      proxy.close();
      proxy.closeAllConnections();
    },
  };
}

/** Resolves once the service worker holds the whole app. */
export const offlineCopyReady = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
