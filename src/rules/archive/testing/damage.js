import * as fc from 'fast-check';

const evenPlace = fc.noBias(fc.nat(9999)).map((step) => step / 10_000);

const cut = evenPlace.map((share) => (bytes) => bytes.slice(0, share * bytes.length));

const flips = fc
  .array(fc.tuple(evenPlace, fc.integer({ min: 1, max: 255 })), { minLength: 1, maxLength: 4 })
  .map((changes) => (bytes) => {
    // Most of a small database is zeros that nothing reads.
    const used = [...bytes.keys()].filter((at) => bytes[at] !== 0);
    const changed = new Uint8Array(bytes);
    for (const [share, mask] of changes) changed[used[Math.floor(share * used.length)]] ^= mask;
    return changed;
  });

/** A function that cuts a file short, or changes a few of its bytes. */
export const damage = fc.oneof({ arbitrary: cut, weight: 1 }, { arbitrary: flips, weight: 4 });

/** Settings for fast-check. FUZZ_RUNS in the environment asks for a longer search. */
export const FUZZING = { seed: 15, numRuns: Number(process.env.FUZZ_RUNS ?? 25) };
