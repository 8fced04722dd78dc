import { parentPort, Worker, workerData } from 'node:worker_threads';
import { openWriter } from './sqliteWriter.js';

const METHODS = ['begin', 'execute', 'end', 'writeAll', 'emptyLog'];

/** `openWriter` on a thread of its own, so that requests are answered while the disk is busy. */
export function openWriterThread(file) {
  const thread = new Worker(new URL(import.meta.url), { workerData: { sqliteFile: file } });
  const waiting = new Map();
  let lastId = 0;

  thread.on('message', ({ id, result, error, traits }) => {
    const { resolve, reject } = waiting.get(id);
    waiting.delete(id);
    if (error) reject(Object.assign(new Error(error), traits));
    else resolve(result);
  });

  const call = (method, argument) =>
    new Promise((resolve, reject) => {
      thread.postMessage({ id: ++lastId, method, argument });
      waiting.set(lastId, { resolve, reject });
    });

  return {
    ...Object.fromEntries(METHODS.map((method) => [method, (argument) => call(method, argument)])),
    close: () => call('close').finally(() => thread.terminate()),
  };
}

function answerCalls(writer) {
  parentPort.on('message', async ({ id, method, argument }) => {
    try {
      parentPort.postMessage({ id, result: await writer[method](argument) });
    } catch ({ message, name, code }) {
      // A copied error would lose its code.
      parentPort.postMessage({ id, error: message, traits: { name, code } });
    }
  });
}

if (workerData?.sqliteFile) answerCalls(openWriter(workerData.sqliteFile));
