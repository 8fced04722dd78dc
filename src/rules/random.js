/** A repeatable stand-in for Math.random (mulberry32). */
export function seededRandom(seed) {
  let state = seed | 0;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}

export const randomIndex = (length, random) => Math.floor(random() * length);

/** Yields a list in random order. It copies nothing, so taking a few of many is cheap. */
export function* inRandomOrder(list, random) {
  const moved = new Map();
  for (let left = list.length; left > 0; left -= 1) {
    const slot = randomIndex(left, random);
    yield list[moved.get(slot) ?? slot];
    moved.set(slot, moved.get(left - 1) ?? left - 1);
  }
}

export const shuffled = (list, random) => [...inRandomOrder(list, random)];

/** The next `count` values of an iterator, which stays open for more. */
export function take(iterator, count) {
  const values = [];
  while (values.length < count) {
    const { done, value } = iterator.next();
    if (done) break;
    values.push(value);
  }
  return values;
}
