import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { test } from 'node:test';
import { startTestServer } from '../testing/harness.js';

const REGULARS = 60;
const NEWCOMERS = 10;

test('new connections are accepted while earlier ones still wait for their answers', async (t) => {
  const { server } = (await startTestServer(t)).app;
  const { address, port } = server.address();
  const open = (length) => Array.from({ length }, () => connect(port, address));
  const askOnEach = (sockets) =>
    Promise.all(
      sockets.map((socket) => {
        socket.write('GET /api/courses HTTP/1.1\r\nHost: localhost\r\n\r\n');
        return once(socket, 'data');
      }),
    );
  const regulars = open(REGULARS);
  await askOnEach(regulars);

  const events = [];
  server.on('connection', () => events.push('accepted'));
  server.on('request', (request, response) => response.on('finish', () => events.push('answered')));
  await askOnEach([...open(NEWCOMERS), ...regulars]);

  const answeredFirst = events.lastIndexOf('accepted') + 1 - NEWCOMERS;
  assert.ok(answeredFirst < REGULARS / 2, `The last newcomer waited for ${answeredFirst} answers`);
});
