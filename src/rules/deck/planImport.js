import { LIMITS } from '../limits.js';

const isChanged = ({ changes }) => Object.keys(changes).length > 0;

/**
 * What saving a deck would do, given its `match` and the learner's choices: whether to `update`, the
 * ids of the items whose change is to be taken `asNew`, and whether to `removeMissing` items.
 */
export function planImport({ rows, missing, isSameList }, choices = {}) {
  const { update = isSameList, asNew = [], removeMissing = false } = choices;
  const matched = rows.filter((row) => row.before);
  const isUpdating = update && matched.length > 0;
  const isAdded = ({ before, isSamePair }) =>
    !before || (isUpdating ? asNew.includes(before.id) : !isSamePair);

  const added = rows.filter(isAdded);
  const kept = matched.filter((row) => !isAdded(row));
  const changed = isUpdating ? kept.filter(isChanged) : [];
  const removed = isUpdating && removeMissing ? missing : [];
  const countAfter = matched.length + missing.length + added.length - removed.length;
  return {
    mayUpdate: matched.length > 0,
    isUpdating,
    corrections: matched.filter(isChanged),
    added,
    changed,
    same: isUpdating ? kept.filter((row) => !isChanged(row)) : [],
    skipped: isUpdating ? [] : kept,
    missing: isUpdating ? missing : [],
    removed,
    isEmpty: added.length + changed.length + removed.length === 0,
    fits: countAfter <= LIMITS.itemsPerCollection,
  };
}

/** A plan as the item repository takes it. Matched items learn their guid, for the next import. */
export function writesOf({ added, changed, same, removed }) {
  const learnsGuid = ({ item, before }) => item.sourceId && item.sourceId !== before.sourceId;
  return {
    added: added.map((row) => row.item),
    changed: [...changed, ...same.filter(learnsGuid)].map((row) => ({
      id: row.before.id,
      ...row.changes,
      ...(learnsGuid(row) && { sourceId: row.item.sourceId }),
    })),
    removed: removed.map((item) => item.id),
  };
}
