import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const MODULE_CONFIGURATION = '/etc/speech-dispatcher/modules/espeak-ng.conf';
const MISSING =
  'No speech engine found. On Debian or Ubuntu: ' +
  'apt-get install speech-dispatcher speech-dispatcher-espeak-ng espeak-ng';
const READING = /^synthesis_voice=(.*)$[^]*?to output module: \|<speak>(.*)<\/speak>/gm;
const PATIENCE_MS = 30_000;

const isInstalled = existsSync(MODULE_CONFIGURATION);

/** Options for `describe`: skips where there is no engine, except in CI, where the suite fails. */
export const needsSpeechEngine = { skip: !isInstalled && !process.env.CI && MISSING };

async function until(isReady, what) {
  for (const deadline = Date.now() + PATIENCE_MS; !(await isReady()); await sleep(50)) {
    if (Date.now() > deadline) throw new Error(`Gave up waiting for ${what}.`);
  }
}

/** Starts a private speech-dispatcher that reads with eSpeak into a null audio device. */
export async function startSpeechEngine() {
  if (!isInstalled) throw new Error(MISSING);
  const home = await mkdtemp(path.join(os.tmpdir(), 'speechd-'));
  const [conf, log, pid, socket] = ['conf', 'log', 'pid', 'sock'].map((name) =>
    path.join(home, name),
  );
  await Promise.all([mkdir(conf), mkdir(log)]);
  await writeFile(path.join(home, '.libao'), 'default_driver=null\n');
  await writeFile(
    path.join(conf, 'speechd.conf'),
    `AudioOutputMethod "libao"\nAddModule "espeak-ng" "sd_espeak-ng" "${MODULE_CONFIGURATION}"\n`,
  );
  const daemon = spawn(
    'speech-dispatcher',
    [
      '-s',
      '-t',
      '0',
      '-l',
      '5',
      '-C',
      conf,
      '-L',
      log,
      '-P',
      pid,
      '-c',
      'unix_socket',
      '-S',
      socket,
    ],
    { env: { ...process.env, HOME: home, XDG_RUNTIME_DIR: home }, stdio: 'ignore' },
  );
  const exited = once(daemon, 'exit');

  async function stop() {
    daemon.kill();
    await exited;
    await rm(home, { recursive: true, force: true });
  }

  await until(() => existsSync(socket), 'speech-dispatcher to start').catch(async (error) => {
    await stop();
    throw error;
  });

  return {
    stop,

    /** Every `[voice, text]` read so far. The log's `language` says nothing about who read. */
    async spoken() {
      const text = await readFile(path.join(log, 'speech-dispatcher.log'), 'utf8');
      return [...text.matchAll(READING)].map(([, voice, said]) => [
        voice,
        said.replace(/<mark [^>]*>/g, ''),
      ]);
    },

    browserOptions: {
      args: ['--enable-speech-dispatcher'],
      env: { ...process.env, SPEECHD_ADDRESS: `unix_socket:${socket}` },
    },
  };
}
