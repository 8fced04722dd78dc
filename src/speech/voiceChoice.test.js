import assert from 'node:assert/strict';
import { afterEach, beforeEach, describe, test } from 'node:test';
import * as fc from 'fast-check';
import { outcomeOf, startedSpeaker, testVoice, VOICES } from './testing/testSpeaker.js';
import { virtualTime } from './testing/virtualTime.js';

const HALLO = { key: 'prompt', text: 'hallo', lang: 'de' };
const ONLINE = { localService: false };
const SYSTEMS_WITH_NETWORK_VOICES = ['android', 'web'];

let time;
beforeEach(() => (time = virtualTime()));
afterEach(() => time.restore());

for (const os of SYSTEMS_WITH_NETWORK_VOICES) {
  describe(`network voices on ${os}`, () => {
    async function asked() {
      const rig = await startedSpeaker(time, os);
      const request = rig.speaker.speak(HALLO);
      await time.pass(60_000);
      assert.deepEqual([rig.state().consentFor, rig.heard], ['de', []]);
      return { ...rig, outcome: () => outcomeOf(time, request) };
    }

    test('the first waits for a yes, which is asked for once', async () => {
      const { speaker, outcome, say, voicesHeard, state } = await asked();
      speaker.answerConsent(true);
      await outcome();
      await say(HALLO);
      assert.deepEqual(voicesHeard(), ['de-network', 'de-network']);
      assert.deepEqual([state().consentFor, state().notice], [null, null]);
    });

    test('after a no, the default voice reads and a notice says why', async () => {
      const { speaker, outcome, say, voicesHeard, state } = await asked();
      speaker.answerConsent(false);
      await outcome();
      await say(HALLO);
      assert.deepEqual(voicesHeard(), ['default', 'default']);
      assert.deepEqual([state().consentFor, state().notice.kind], [null, 'networkRefused']);
    });

    test('the question goes with its request, unanswered', async () => {
      const { speaker, outcome, state, settings, heard } = await asked();
      speaker.stop();
      assert.deepEqual(await outcome(), { status: 'cancelled' });
      assert.deepEqual([state().consentFor, settings.networkVoices, heard], [null, null, []]);
    });

    test('with the screen locked nobody can be asked, so nothing is said', async () => {
      const { speaker, say, heard } = await startedSpeaker(time, os);
      speaker.setInBackground(true);
      assert.deepEqual(await say({ ...HALLO, inPocket: true }), { status: 'cancelled' });
      assert.deepEqual(heard, []);
    });

    test('a picked one reads unasked, even after a no', async () => {
      const settings = { voices: { de: 'de-network' }, networkVoices: false };
      const { say, voicesHeard } = await startedSpeaker(time, os, { settings });
      await say(HALLO);
      assert.deepEqual(voicesHeard(), ['de-network']);
    });

    test('any local voice of the language comes first, even after a yes', async () => {
      const voices = [...VOICES, testVoice('swiss', 'de-CH')];
      const settings = { networkVoices: true };
      const { say, voicesHeard } = await startedSpeaker(time, os, { voices, settings });
      await say({ ...HALLO, lang: 'de-DE' });
      assert.deepEqual(voicesHeard(), ['swiss']);
    });

    test('offline, the notice says that the voice needs a connection', async () => {
      const rig = await startedSpeaker(time, os, { isOnline: false });
      await rig.say(HALLO);
      assert.deepEqual(rig.state().notice, { kind: 'needsConnection', lang: 'de' });
      assert.deepEqual([rig.voicesHeard(), rig.settings.noticedLanguages], [['default'], []]);

      rig.changeVoices([testVoice('de-network', 'de-DE', ONLINE)]);
      assert.deepEqual(await rig.say(HALLO), { status: 'failed', reason: 'needsConnection' });
    });
  });
}

test('without a yes no network voice reads, whichever voices are the default or broken', async () => {
  const tags = fc.constantFrom('af-ZA', 'de-DE', 'de-AT', 'it-IT');
  const devices = fc.record({
    os: fc.constantFrom(...SYSTEMS_WITH_NETWORK_VOICES),
    startMs: fc.constantFrom(0, 9000),
    networkVoices: fc.constantFrom(null, false),
    listed: fc.array(fc.record({ tag: tags, isLocal: fc.boolean(), isBroken: fc.boolean() })),
    languages: fc.array(tags, { minLength: 3, maxLength: 3 }),
  });
  let readings = 0;
  const holds = fc.asyncProperty(devices, async ({ os, startMs, networkVoices, ...device }) => {
    const voices = device.listed.map(({ tag, isLocal, isBroken }, index) =>
      testVoice(`${index}-${isLocal ? 'local' : 'network'}`, tag, { isDefault: !index, isBroken }),
    );
    const rig = await startedSpeaker(time, os, { voices, startMs, settings: { networkVoices } });
    rig.faults.brokenVoices = voices.filter((one) => one.isBroken).map((one) => one.identifier);
    for (const lang of device.languages) await rig.say({ ...HALLO, lang });
    assert.doesNotMatch(rig.voicesHeard().join(), /network/);
    readings += rig.heard.length;
  });
  await fc.assert(holds, { seed: 14, numRuns: 200 });
  assert.ok(readings > 100, 'too little was said to prove anything');
});
