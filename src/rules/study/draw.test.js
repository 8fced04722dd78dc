import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { weightedDraw } from './draw.js';
import { seededRandom, take } from '../random.js';

const GROUPS = [
  { box: 0, overdue: false, members: ['a', 'b'] },
  { box: 0, overdue: true, members: ['c'] },
  { box: 3, overdue: true, members: ['d'] },
  { box: 2, overdue: false, members: ['e'] },
  { box: 5, overdue: false, members: ['f', 'g'] },
];
const WEIGHTS = { a: 6, b: 6, c: 12, d: 6, e: 4, f: 1, g: 1 };
const TOTAL = 36;
const RUNS = 40_000;

function assertFrequencies(pickNumber, chanceOf) {
  const random = seededRandom(11);
  const picks = Array.from(
    { length: RUNS },
    () => take(weightedDraw(GROUPS, random), 2)[pickNumber],
  );
  for (const member of Object.keys(WEIGHTS)) {
    const chance = chanceOf(member);
    const seen = picks.filter((pick) => pick === member).length / RUNS;
    const tolerance = 4 * Math.sqrt((chance * (1 - chance)) / RUNS);
    assert.ok(Math.abs(seen - chance) < tolerance, `${member}: ${seen} against ${chance}`);
  }
}

test('the first pick follows the weights', () => {
  assertFrequencies(0, (member) => WEIGHTS[member] / TOTAL);
});

test('the second pick follows the weights of what is left', () => {
  assertFrequencies(1, (member) =>
    Object.entries(WEIGHTS)
      .filter(([first]) => first !== member)
      .reduce(
        (sum, [, weight]) => sum + (weight / TOTAL) * (WEIGHTS[member] / (TOTAL - weight)),
        0,
      ),
  );
});

test('a full draw gives every member once', () => {
  const group = fc.record({ box: fc.nat(5), overdue: fc.boolean(), size: fc.nat(20) });
  const property = fc.property(fc.array(group), fc.integer(), (shapes, seed) => {
    const groups = shapes.map(({ size, ...rest }, at) => ({
      ...rest,
      members: Array.from({ length: size }, (_, index) => `${at}.${index}`),
    }));
    const drawn = [...weightedDraw(groups, seededRandom(seed))];
    assert.deepEqual(drawn.sort(), groups.flatMap(({ members }) => members).sort());
  });
  fc.assert(property, { seed: 3 });
});
