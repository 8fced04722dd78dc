const OPENING = /\{\{c\d+(?:,\d+)*::/;
const TOKEN = /(\{\{c\d+(?:,\d+)*::|[{}])/;
const GAP = '___';
// No longer text leaves a valid item, and each gap number costs a pass over it.
const MAX_LENGTH = 4000;

export const hasGaps = (text) => text.length <= MAX_LENGTH && OPENING.test(text);

export const clozeSourceId = (guid, number) => `${guid} c${number}`;

/** The text as a list of strings and gaps, and a list of all the gaps. A gap may hold others. */
function parse(text) {
  const open = [{ parts: [], braces: 0 }];
  const gaps = [];
  const tokens = text.split(TOKEN).filter(Boolean);
  for (let at = 0; at < tokens.length; at += 1) {
    const token = tokens[at];
    const inner = open[open.length - 1];
    if (OPENING.test(token)) {
      open.push({ opening: token, numbers: token.match(/\d+/g).map(Number), parts: [], braces: 0 });
    } else if (inner.opening && inner.braces <= 0 && token === '}' && tokens[at + 1] === '}') {
      at += 1;
      gaps.push(open.pop());
      open[open.length - 1].parts.push(inner);
    } else {
      inner.braces += Number(token === '{') - Number(token === '}');
      inner.parts.push(token);
    }
  }
  // A gap that never closes is plain text.
  return { parts: open.flatMap(({ opening = '', parts }) => [opening, ...parts]), gaps };
}

const join = (parts, textOfGap) =>
  parts.map((part) => (typeof part === 'string' ? part : textOfGap(part))).join('');

/** `answer::hint`, where other gaps inside it read as `textOfGap` says. */
function contentOf(gap, textOfGap) {
  const [answer, ...hint] = join(gap.parts, textOfGap).split('::');
  return { answer, hint: hint.join('::') };
}

const filledIn = (gap) => contentOf(gap, filledIn).answer;

function cardFor(parts, number) {
  const answers = [];
  function shown(gap) {
    if (!gap.numbers.includes(number)) return contentOf(gap, shown).answer;
    const { answer, hint } = contentOf(gap, filledIn);
    answers.push(answer.trim());
    return hint ? `${GAP} (${hint})` : GAP;
  }
  const prompt = join(parts, shown);
  return { number, prompt, answer: answers.filter(Boolean).join(', ') };
}

/** A `{ number, prompt, answer }` for each gap number in `Io {{c1::parlo::verb}} {{c2::italiano}}`. */
export function clozeCards(text) {
  if (!hasGaps(text)) return [];
  const { parts, gaps } = parse(text);
  return [...new Set(gaps.flatMap((gap) => gap.numbers))]
    .sort((a, b) => a - b)
    .map((number) => cardFor(parts, number));
}
