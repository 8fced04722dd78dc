import { selectionWeight } from './leitner.js';
import { inRandomOrder, randomIndex, shuffled } from '../random.js';

/**
 * Yields the members of `{ box, overdue, members }` groups by weighted random choice without
 * repeats. Members of a group weigh the same, so a pick costs the same in a collection of any size.
 */
export function* weightedDraw(groups, random) {
  const urns = groups.map((group) => ({
    weight: selectionWeight(group),
    left: group.members.length,
    order: inRandomOrder(group.members, random),
  }));
  let totalWeight = urns.reduce((sum, urn) => sum + urn.weight * urn.left, 0);
  while (totalWeight > 0) {
    let ticket = randomIndex(totalWeight, random);
    const urn = urns.find(({ weight, left }) => (ticket -= weight * left) < 0);
    urn.left -= 1;
    totalWeight -= urn.weight;
    yield urn.order.next().value;
  }
}

/** The order in which a round takes a pool's items: misses, then the weighted draw, then new ones. */
export function* roundOrder({ missed, groups, unseen }, random) {
  yield* shuffled(missed, random);
  yield* weightedDraw(groups, random);
  yield* unseen;
}
