import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A relay in front of `url`. `during(work)` gives the bytes each way, HTTP headers included. */
export async function meterWire(url) {
  const { hostname, port } = new URL(url);
  const sockets = [];
  let bytes = { up: 0, down: 0 };
  const relay = createServer((near) => {
    const far = connect(port, hostname);
    sockets.push(near, far);
    near.on('data', (chunk) => (bytes.up += chunk.length)).pipe(far);
    far.on('data', (chunk) => (bytes.down += chunk.length)).pipe(near);
  }).listen(0, hostname);
  await once(relay, 'listening');
  return {
    url: `http://${hostname}:${relay.address().port}`,
    countConnections: () => sockets.length / 2,
    async during(work) {
      bytes = { up: 0, down: 0 };
      await work();
      return { ...bytes };
    },
    close() {
      sockets.forEach((socket) => socket.destroy());
      relay.close();
    },
  };
}
