// Players who know no language, and try to tell the right option by its looks.
import { inRandomOrder, take } from '../../random.js';
import { createOptionPool } from '../options.js';
import { sidesOf } from '../sides.js';

const ROUND = 10;
const FILLER_SAMPLE = 120;
const COMMON = 0.05;
const ANY = 'any';

function readLooks(text) {
  const words = text.split(/\s+/);
  return [
    words.length > 1 ? words[0].toLowerCase() : '',
    Math.min(words.length, 4),
    /^\P{L}*\p{Lu}/u.test(text),
    /\s\p{Lu}/u.test(text),
    /\d/.test(text),
    /[,;]/.test(text),
    /[.!?)\]]?$/.exec(text)[0],
  ].map((look, kind) => `${kind}:${look}`);
}

const seen = new Map();
const looksOf = (text) => seen.get(text) ?? seen.set(text, readLooks(text)).get(text);
const looksAndEndingOf = (text) => [...looksOf(text), `ending:${text.slice(-2)}`];
const sum = (values) => values.reduce((total, value) => total + value, 0);

function distance(a, b) {
  const looks = looksOf(a);
  const differences = looksOf(b).filter((look) => !looks.includes(look));
  return differences.length + Math.abs(Math.log(a.length / b.length));
}

/** Gives `count(a, b)`: the pairs whose prompt has the look `a` and whose answer has `b`. */
function tally(pairs) {
  const counts = {};
  for (const { prompt, answer } of pairs) {
    const given = [ANY, ...looksAndEndingOf(answer)];
    for (const a of [ANY, ...looksAndEndingOf(prompt)]) {
      counts[a] ??= new Map();
      for (const b of given) counts[a].set(b, (counts[a].get(b) ?? 0) + 1);
    }
  }
  return (a, b) => counts[a]?.get(b) ?? 0;
}

/** Knows which common looks go together, as "to …" does with "…en", from the pairs not on offer. */
function patternMatcher(pairs) {
  const inAll = tally(pairs);
  return ({ prompt, options }) => {
    const onOffer = tally(pairs.filter(({ answer }) => options.includes(answer)));
    const count = (a, b) => inAll(a, b) - onOffer(a, b);
    function evidence(a, b) {
      if (Math.min(count(a, ANY), count(ANY, b)) < pairs.length * COMMON) return 0;
      const byChance = (count(a, ANY) * count(ANY, b)) / count(ANY, ANY);
      return Math.log((count(a, b) + 1) / (byChance + 1));
    }
    const asked = looksAndEndingOf(prompt);
    return options.map((option) =>
      sum(looksAndEndingOf(option).map((b) => sum(asked.map((a) => evidence(a, b))))),
    );
  };
}

const oddness = ({ options }) => options.map((a) => sum(options.map((b) => distance(a, b))));

/** Each rates the options of a `{ prompt, options }`, and picks the highest. */
const guessersFor = (pairs) => ({
  patterns: patternMatcher(pairs),
  likeThePrompt: ({ prompt, options }) => options.map((option) => -distance(option, prompt)),
  oddOneOut: oddness,
  mostTypical: (question) => oddness(question).map((value) => -value),
});

/** Asks each item `passes` times, in rounds that take their fillers from a sample, as sessions do. */
function* questionsFrom(items, { reverse, passes, random, createPool }) {
  for (let pass = 0; pass < passes; pass += 1) {
    const order = inRandomOrder(items, random);
    for (let drawn = take(order, ROUND); drawn.length > 0; drawn = take(order, ROUND)) {
      const sample = take(inRandomOrder(items, random), FILLER_SAMPLE);
      const pool = createPool([...drawn, ...sample], { reverse });
      for (const item of drawn) {
        yield { item, options: pool.form(item, random).options.map(({ text }) => text) };
      }
    }
  }
}

/** The share of questions that each guesser gets right. Chance is 0.25. */
export function guessingScores(items, { createPool = createOptionPool, ...request }) {
  function textsOf(item) {
    const { prompt, answer } = sidesOf(item, request.reverse);
    return { prompt: prompt.text, answer: answer.text };
  }
  const questions = [...questionsFrom(items, { createPool, ...request })].map(
    ({ item, options }) => ({ ...textsOf(item), options }),
  );
  function credit(rate, question) {
    const ratings = rate(question);
    const best = question.options.filter((_, at) => ratings[at] > Math.max(...ratings) - 1e-9);
    return best.includes(question.answer) ? 1 / best.length : 0;
  }
  return Object.fromEntries(
    Object.entries(guessersFor(items.map(textsOf))).map(([name, rate]) => [
      name,
      sum(questions.map((question) => credit(rate, question))) / questions.length,
    ]),
  );
}
