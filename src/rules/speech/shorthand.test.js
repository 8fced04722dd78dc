import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { splitAtReadings } from './readings.js';
import { SHORTHAND } from './shorthandTables.js';
import { spokenText } from './spokenText.js';

const said = (text, lang, settings) => spokenText({ text, lang }, settings).text;

// "shown → said", or only what is shown where all of it is said.
const CASES = {
  en: `to give sth. to sb. → to give something to somebody
    to pull sb's leg → to pull somebody's leg
    run (v.) → run
    run (v) → run
    run v. → run
    (adj.) big → big
    adj. big; n. size → big; size
    cat /kæt/ → cat
    pen /pen/ (n.) → pen
    about /əˈbaʊt/ adv. → about
    to look ~ → to look
    regret(s) → regret
    colo(u)r → colour
    yes/no → yes, no
    really|very → really, very
    How many? 🍎🍎🍎
    I ❤️ you
    bank (of a river)
    you (plural)
    portrait (art)
    vitamin C.
    5 m.
    distance (m)
    time (s)
    volt (V)
    Solve for n.
    I like to sing.
    Roe v. Wade
    John F. Kennedy
    Sb
    π (pi)
    the /s/ sound → the, s, sound
    verbs in -ar, -er, -ir
    ls -a, -l
    log(s)
    Ca(OH)₂
    (a)b
    x, -y
    rad/s
    metres/s
    NaCl(s)
    ~5 km
    a ~ b
    (v.)`,
  it: `bello/a → bello
    stanco/a/hi/he → stanco
    mio/a → mio
    tutti/e i giorni → tutti i giorni
    dottore/ssa → dottore
    sono andato(a) → sono andato
    cane (s.m.) → cane
    andare v. intr. → andare
    cane s.m. → cane
    dare qc. a qn. → dare qualcosa a qualcuno
    e/o`,
  es: `cansado, -a → cansado
    trabajador(a) → trabajador
    rojo, a → rojo
    trabajador, ra → trabajador
    niño (a) → niño
    hacia, a
    nosotros/as → nosotros
    el/la profesor/a → el, la profesor
    mano (f.) → mano
    ayudar a algn. → ayudar a alguien
    buscar algo/a alguien → buscar algo, a alguien
    ¿Cómo está Ud.? → ¿Cómo está usted?
    la opción (a)
    No lo vi.`,
  fr: `chien (m.) → chien
    chien(m.) → chien
    chien m → chien
    élève (m/f) → élève
    vacances (f. pl.) → vacances
    chien, n.m. → chien
    étudiant(e) → étudiant
    un(e) ami(e) → un ami
    petit (e) → petit
    maison nf → maison
    allé(e)(s) → allé
    étudiant·e·s → étudiant
    heureux, -euse → heureux
    acteur/trice → acteur
    parler à qqn → parler à quelqu'un
    donner qch. à qn → donner quelque chose à quelqu'un
    (re)commencer → recommencer
    chien [ʃjɛ̃] → chien
    C'est mon nom.
    la fonction f`,
  de: `jdm. etw. geben → jemandem etwas geben
    Jdn./etw. sehen → jemanden, etwas sehen
    der Hund, -e → der Hund
    der Hund (-e) → der Hund
    der Hund, -(e)s, -e → der Hund
    der Apfel, ¨- → der Apfel
    der Arzt, Ä-e → der Arzt
    das Haus, -¨er → das Haus
    die Stadt, "-e → die Stadt
    der Baum, -äu-e → der Baum
    der Ball, =e → der Ball
    Hund {m} → Hund
    helfen + Dat. → helfen
    der Lehrer, - → der Lehrer
    die E-Mail, -s → die E-Mail
    der/die Lehrer/in → der, die Lehrer
    Lehrer*innen → Lehrer
    letzte(r, s) → letzte
    (er)bitten → erbitten
    warten auf (+ Akk.) → warten auf
    mit (+ Dat) → mit
    die Eltern (Pl.) → die Eltern
    er/sie/es → er, sie, es
    sich verlieben (in)
    weder - noch
    44 v. Chr.
    Er sagte, "ja"`,
  pt: `obrigado/a → obrigado
    professor(a) → professor
    pão (m.), -ães → pão
    falar com alg. → falar com alguém`,
  la: `hic (Adv.) → hic
    schola f. → schola
    meus/a/um → meus
    bonus -a -um → bonus
    amīcus, -ī m. → amīcus
    littera; -ae f → littera
    mīles, mīlitis (m) → mīles, mīlitis
    ante (Präp. m. Akk.) → ante
    pax (pacis f.) → pax (pacis)
    deus m. (2.F. dei) → deus (dei)
    laudo, -are, -avi, -atum → laudo
    debeo 2, -ui, -itum → debeo 2
    dignus, a, um (m. Abl.) → dignus
    tergum; i n → tergum
    a/ab (Abl.) → a, ab
    ex, e
    sum, fui, - → sum, fui
    alci alqd dare → alicui aliquid dare
    Puella rosam dat.`,
  ru: `привет (privet) → привет
    Как дела? (Kak dela?) → Как дела?
    красивый, -ая, -ое → красивый
    устал(а) → устал
    книга (ж.) → книга
    делать (несов.) → делать
    деньги (мн. ч.) → деньги
    дверь ж.р. → дверь
    помогать кому-л. → помогать кому-либо
    вода (H2O)
    натрий (Na)
    ключ (от двери)
    5 м.`,
  ja: `初夏[しょか] → しょか
    焼[や]き → やき
    今日（きょう） → きょう
    食べ物 (たべもの) → たべもの
    お金(おかね) → おかね
    お金[かね] → おかね
    私[わたし]は花[はな]が好[す]き → わたしははながすき
    私は学生（がくせい）です → 私はがくせいです
    たべる【食べる】 → たべる
    猫 (neko) → 猫
    猫（名） → 猫
    ～ながら → ながら
    勉強(する)
    静か（な）
    1～3`,
  'zh-CN': `你好 (nǐ hǎo) → 你好
    你好（ni3 hao3） → 你好
    你好 nǐ hǎo → 你好
    你[nǐ]好[hǎo] → 你好
    nǐ hǎo (你好) → (你好)
    跑【动】 → 跑
    vt. 放弃；n.放纵 → 放弃；放纵
    世界卫生组织 (WHO)`,
  sv: `hund, -en, -ar → hund`,
};

for (const [lang, lines] of Object.entries(CASES)) {
  test(`shorthand in ${lang} is said as a teacher would, and the rest stays whole`, () => {
    const pairs = lines.split(/\n */).map((line) => line.split(' → '));
    assert.deepEqual(
      pairs.map(([shown]) => `${shown} → ${said(shown, lang)}`),
      pairs.map(([shown, expected = shown]) => `${shown} → ${expected}`),
    );
  });
}

test('the setting for notes reads labels, but no reading twice and no transcription', () => {
  const withNotes = (text, lang) => said(text, lang, { readNotes: true });
  assert.equal(withNotes('chien (m.)', 'fr'), 'chien (m.)');
  assert.equal(withNotes('amicus, -i m.', 'la'), 'amicus m.');
  assert.equal(withNotes('книга (f.)', 'ru'), 'книга (f.)');
  assert.equal(withNotes('初夏[しょか]', 'ja'), 'しょか');
  assert.equal(withNotes('chien [ʃjɛ̃]', 'fr'), 'chien');
});

test('a word said for shorthand marks that shorthand on the card', () => {
  const markedFor = (text, lang, word) => {
    const script = spokenText({ text, lang });
    const at = script.text.indexOf(word);
    const { start, end } = script.shownRange(at, at + word.length);
    return text.slice(start, end);
  };
  assert.equal(markedFor('jdm. etw. geben', 'de', 'etwas'), 'etw.');
  assert.equal(markedFor('jdm. etw. geben', 'de', 'geben'), 'geben');
  assert.equal(markedFor('いい天気[てんき]だ', 'ja', 'てんき'), '天気[てんき]');
});

test('a text is split so that each reading can stand above its word', () => {
  const partsOf = (text) =>
    splitAtReadings(text).map(({ word, reading }) => [word, reading].join(''));
  assert.deepEqual(partsOf('今日[きょう]は 雨[あめ]'), ['今日きょう', 'は', '雨あめ']);
  assert.deepEqual(partsOf('the word 猫[māo]'), ['the word ', '猫māo']);
  assert.deepEqual(partsOf('走る [intr.]'), ['走る [intr.]']);
});

test('any mix of shorthand keeps its first word, and maps back into the shown text', () => {
  const unit = fc.constantFrom(
    ...'ae ,;-/().~[]猫ね',
    ...[' (m.)', ' f.', ', -a', '/a', '(e)', ' sth.', ' etw.', ' /kæt/', '猫[ねこ]', ' (neko)'],
  );
  const lang = fc.constantFrom(...Object.keys(SHORTHAND), 'ja', 'xx');
  const property = fc.property(
    fc.string({ unit, maxLength: 30, size: 'max' }),
    lang,
    (rest, tag) => {
      const text = `слово${rest}`;
      const script = spokenText({ text, lang: tag });
      assert.ok(script.text.startsWith('слово'));
      const { start, end } = script.shownRange(0, script.text.length);
      assert.ok(start === 0 && end <= text.length);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});
