import assert from 'node:assert/strict';
import { afterEach, beforeEach, describe, test } from 'node:test';
import { PLATFORMS } from './testing/platforms.js';
import { outcomeOf, startedSpeaker, VOICES } from './testing/testSpeaker.js';
import { virtualTime } from './testing/virtualTime.js';

const CIAO = { key: 'prompt', text: 'ciao a tutti', lang: 'it' };
const HELLO = { key: 'answer', text: 'hello', lang: 'en' };
const DONE = { status: 'done' };
const CANCELLED = { status: 'cancelled' };

let time;
beforeEach(() => (time = virtualTime()));
afterEach(() => time.restore());

const outcome = (request) => outcomeOf(time, request);
const started = (os, options) => startedSpeaker(time, os, options);

for (const os of Object.keys(PLATFORMS)) {
  describe(`the speaker's contract on ${os}`, () => {
    test('reads each language with its best voice, with the silent switch on', async () => {
      const { say, voicesHeard, state } = await started(os);
      for (const lang of ['it', 'it-IT', 'en', 'en-GB']) {
        assert.deepEqual(await say({ ...CIAO, lang }), DONE);
      }
      assert.deepEqual(voicesHeard(), ['alice', 'alice', 'samantha', 'daniel']);
      assert.equal(state().notice, null);
    });

    test('uses the picked voice, and falls back quietly when it disappears', async () => {
      const rig = await started(os, { settings: { voices: { it: 'luca' } } });
      await rig.say(CIAO);
      rig.changeVoices(VOICES.filter((voice) => voice.identifier !== 'luca'));
      await rig.say(CIAO);
      assert.deepEqual(rig.voicesHeard(), ['luca', 'alice']);
      assert.equal(rig.state().notice, null);
    });

    test('without a voice the default reads, and the notice shows once', async () => {
      const { say, voicesHeard, state, speaker, settings } = await started(os);
      assert.deepEqual(await say({ ...CIAO, lang: 'zh-HK' }), DONE);
      assert.deepEqual(state().notice, { kind: 'missingVoice', lang: 'zh-HK' });
      speaker.dismissNotice();
      await say({ ...CIAO, lang: 'yue' });
      assert.equal(state().notice, null);
      assert.deepEqual(voicesHeard(), ['default', 'default']);
      assert.deepEqual(settings.noticedLanguages, ['yue']);
    });

    test('a second missing language gets its notice once the first is dismissed', async () => {
      const { say, state, speaker } = await started(os);
      await say({ ...CIAO, lang: 'fr' });
      await say({ ...CIAO, lang: 'ja' });
      assert.equal(state().notice.lang, 'fr');
      speaker.dismissNotice();
      await say({ ...CIAO, lang: 'ja' });
      assert.equal(state().notice.lang, 'ja');
    });

    test('a change of screen spares a notice until it can have been seen', async (t) => {
      t.mock.timers.enable({ apis: ['Date'] });
      const { say, state, speaker } = await started(os);
      await say({ ...CIAO, lang: 'ja', automatic: true });
      speaker.dismissSeenNotice();
      assert.equal(state().notice.kind, 'missingVoice');
      t.mock.timers.tick(2000);
      speaker.dismissSeenNotice();
      assert.equal(state().notice, null);
    });

    test('an engine that takes ten seconds to start is heard out', async () => {
      const { say, faults, heard } = await started(os);
      faults.startDelayMs = 10_000;
      assert.deepEqual(await say({ ...CIAO, automatic: true }), DONE);
      assert.deepEqual([heard.length, heard[0].voice, heard[0].whole], [1, 'alice', true]);
    });

    test('a mute engine soon stops holding up auto-read, and a tap gives it time again', async () => {
      const { say, speaker, faults, state } = await started(os);
      faults.silent = true;
      await say(CIAO);
      speaker.speak({ ...HELLO, automatic: true });
      await time.pass(8100);
      assert.equal(state().failedKey, 'answer');
      Object.assign(faults, { silent: false, startDelayMs: 10_000 });
      assert.deepEqual(await say(CIAO), DONE);
    });

    for (const startMs of [2500, 9000]) {
      test(`a list that takes ${startMs} ms raises no notice and no wrong language`, async () => {
        const { say, heard, speaker, settings } = await started(os, { startMs });
        speaker.store.subscribe(({ notice }) => assert.equal(notice, null));
        assert.deepEqual(await say(CIAO), DONE);
        assert.deepEqual([heard.length, heard[0].language], [1, 'it-IT']);
        assert.deepEqual(settings.noticedLanguages, []);
      });
    }

    test('what is stopped while the engine starts is never heard', async () => {
      const { speaker, heard } = await started(os, { startMs: 2000 });
      const request = speaker.speak(CIAO);
      await time.pass(500);
      speaker.stop();
      assert.deepEqual(await outcome(request), CANCELLED);
      assert.deepEqual(heard, []);
    });

    test('a stop in the same tick is not missed', async () => {
      const { speaker, heard } = await started(os);
      const request = speaker.speak(CIAO);
      speaker.stop();
      assert.deepEqual(await outcome(request), CANCELLED);
      assert.deepEqual(heard, []);
    });

    test('of several requests in one tick, only the last is heard', async () => {
      const { speaker, texts, mostQueued } = await started(os);
      const requests = Promise.all([CIAO, CIAO, HELLO].map(speaker.speak));
      assert.deepEqual(await outcome(requests), [CANCELLED, CANCELLED, DONE]);
      assert.deepEqual([texts(), mostQueued()], [['hello'], 1]);
    });

    test('late callbacks of a replaced request do not touch the next one', async () => {
      const { speaker, faults, state, texts } = await started(os);
      faults.callbackDelayMs = 100;
      const first = speaker.speak(CIAO);
      await time.pass(300);
      const second = speaker.speak(HELLO);
      await time.pass(110);
      assert.deepEqual([state().speakingKey, state().word], ['answer', null]);
      assert.deepEqual(await outcome(Promise.all([first, second])), [CANCELLED, DONE]);
      assert.deepEqual(texts(), ['ciao a tutti', 'hello']);
    });

    test('a slow replay does not slow what follows', async () => {
      const { say, heard, settings } = await started(os);
      await say({ ...CIAO, slow: true });
      await say(CIAO);
      settings.speechRate = 9;
      await say(CIAO);
      await say({ ...CIAO, slow: true });
      assert.deepEqual(
        heard.map(({ rate }) => rate),
        [0.6, 1, 2, 0.6],
      );
    });

    for (const lang of ['it', 'de']) {
      test(`long text is read whole by a ${lang === 'de' ? 'network' : 'local'} voice`, async () => {
        const { say, heard, texts } = await started(os, {
          settings: { speechRate: 0.5, networkVoices: true },
        });
        const text = 'Questa frase, che non è breve, va letta tutta. '.repeat(100).trim();
        assert.deepEqual(await say({ ...CIAO, text, lang }), DONE);
        assert.equal(texts().join(''), text);
        assert.ok(heard.every((utterance) => utterance.whole));
      });
    }

    test('with nothing to say, the request finishes and blocks nothing', async () => {
      const { say, texts } = await started(os);
      assert.deepEqual(await say({ ...CIAO, text: ' ?! ' }), DONE);
      await say(HELLO);
      assert.deepEqual(texts(), ['hello']);
    });

    test('reports each word by its place in the shown text', async () => {
      const { say, speaker, state } = await started(os);
      const text = '[fam.] 🐱 Io ___ italiano';
      const words = [];
      speaker.store.subscribe(({ word }) => word && words.push(text.slice(word.start, word.end)));
      await say({ ...CIAO, text });
      assert.deepEqual(words, ['Io', '___', 'italiano']);
      assert.deepEqual([state().speakingKey, state().word], [null, null]);
    });

    test('a listed voice that fails is retried by language, then passed over', async () => {
      const { say, faults, heard, speaker, state } = await started(os);
      faults.brokenVoices = ['alice'];
      assert.deepEqual(await say({ ...CIAO, lang: 'it-IT' }), DONE);
      assert.equal(heard[0].language, 'it-IT');
      assert.equal(speaker.voiceFor('it').id, 'luca');
      // Android may have put its default voice in without saying so.
      assert.equal(state().notice?.kind, os === 'android' ? 'voiceFailed' : undefined);
    });

    test('one failure does not cost a language its only voice', async () => {
      const { say, speaker, faults, voicesHeard, state } = await started(os);
      faults.silent = true;
      const request = speaker.speak({ ...CIAO, lang: 'zh-CN' });
      await time.pass(1000);
      faults.silent = false;
      assert.deepEqual(await outcome(request), DONE);
      speaker.dismissNotice();
      await say({ ...CIAO, lang: 'zh-CN' });
      assert.deepEqual([voicesHeard(), state().notice], [['tingting', 'tingting'], null]);
    });

    test('a preview of a broken voice plays no other in its place', async () => {
      const { say, faults, heard } = await started(os);
      faults.brokenVoices = ['alice'];
      assert.equal((await say({ ...CIAO, voiceId: 'alice' })).reason, 'voiceFailed');
      assert.deepEqual(heard, []);
    });

    test('a silent engine fails with a reason, and works again when it wakes', async () => {
      const { say, faults, state } = await started(os);
      faults.silent = true;
      assert.deepEqual(await say(CIAO), { status: 'failed', reason: 'voiceFailed' });
      assert.deepEqual([state().failedKey, state().notice.kind], ['prompt', 'voiceFailed']);
      faults.silent = false;
      assert.deepEqual(await say(CIAO), DONE);
      assert.equal(state().failedKey, null);
    });

    test('an engine that never reports the end blocks nothing', async () => {
      const { say, faults, texts } = await started(os);
      faults.neverEnds = true;
      assert.deepEqual([await say(CIAO), await say(HELLO)], [DONE, DONE]);
      assert.deepEqual(texts(), ['ciao a tutti', 'hello']);
    });

    for (const startMs of [0, Infinity]) {
      test(`with no engine (${startMs} ms), every tap is explained but auto-read only once`, async () => {
        const { say, state, speaker, settings } = await started(os, { voices: [], startMs });
        const noticeAfter = async (request) => {
          speaker.dismissNotice();
          assert.deepEqual(await say(request), { status: 'failed', reason: 'noEngine' });
          return state().notice?.kind;
        };
        assert.equal(await noticeAfter({ ...CIAO, automatic: true }), 'noEngine');
        assert.equal(await noticeAfter({ ...CIAO, automatic: true }), undefined);
        assert.equal(await noticeAfter(CIAO), 'noEngine');
        assert.deepEqual(settings.noticedLanguages, []);
      });
    }

    test('an empty list is not kept', async () => {
      const { say, changeVoices, voicesHeard, state } = await started(os, { voices: [] });
      await say(CIAO);
      changeVoices(VOICES);
      await time.pass(1);
      assert.equal(state().notice, null);
      await say(CIAO);
      assert.deepEqual(voicesHeard(), ['alice']);
    });

    test('the background stops speech and starts none', async () => {
      const { speaker, say, sounding, texts } = await started(os);
      const request = speaker.speak(CIAO);
      await time.pass(100);
      speaker.setInBackground(true);
      assert.equal(sounding(), null);
      assert.deepEqual([await outcome(request), await say(HELLO)], [CANCELLED, CANCELLED]);
      assert.deepEqual(texts(), ['ciao a tutti']);
    });
  });
}

test('an Android engine that starts very late is handed nothing to say out of turn', async () => {
  const { say, texts } = await started('android', { startMs: 60_000 });
  assert.deepEqual(await say(CIAO), { status: 'failed', reason: 'noEngine' });
  assert.deepEqual(await say(HELLO), DONE);
  assert.deepEqual(texts(), ['hello']);
});

test('a page that has not been touched yet stays quiet, with no notice', async () => {
  const { say, state } = await started('web', { overrides: { isAllowedToPlay: () => false } });
  assert.deepEqual(await say(CIAO), { status: 'failed', reason: 'blocked' });
  assert.deepEqual([state().failedKey, state().notice], ['prompt', null]);
});

test('a browser without speechSynthesis is explained at once', async () => {
  const { speaker, state } = await started('web', { overrides: { isPresent: false } });
  assert.deepEqual(await speaker.speak(CIAO), { status: 'failed', reason: 'noEngine' });
  assert.equal(state().notice.kind, 'noEngine');
});
