import { keepPreviousData } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { toItemFilter } from '../../rules/study/itemFilter.js';
import { useLibraryQuery } from './queries.js';
import { useLoadedOnce } from './useLoadedOnce.js';

const FIRST_ROWS = 30;
const NO_CHOICES = { search: '', tag: '', only: '' };
const ROWS = { follows: 'progress', placeholderData: keepPreviousData };
const NO_IDS = [];

const useJustAdded = create(() => ({ ids: NO_IDS }));
const forgetJustAdded = () => useJustAdded.setState({ ids: NO_IDS });

/** Makes the open list show an item that its filter, or its length, would hide. */
export const noteJustAdded = (id) => useJustAdded.setState(({ ids }) => ({ ids: [...ids, id] }));

async function readRows({ shown }, collectionId, { filter, limit, addedIds }) {
  const rows = await shown.rows(collectionId, filter, limit);
  const ids = addedIds.filter((id) => !rows.some((row) => row.id === id));
  const added = ids.length > 0 ? await shown.rows(collectionId, { ids }, ids.length) : [];
  return {
    rows: [...added.map((row) => ({ ...row, isJustAdded: true })), ...rows],
    hasMore: rows.length === limit,
  };
}

/** A collection's item list: what its controls have chosen, and rows that grow as it is scrolled. */
export function useItemList(collectionId) {
  const [{ limit, ...choices }, setView] = useState({ ...NO_CHOICES, limit: FIRST_ROWS });
  const filter = toItemFilter(choices);
  const wanted = { filter, limit, addedIds: useJustAdded(({ ids }) => ids) };
  useEffect(() => forgetJustAdded, []);

  const { data, error } = useLibraryQuery(
    ['items', collectionId, wanted],
    (library) => readRows(library, collectionId, wanted),
    ROWS,
  );
  // Counting reads every item, so the first rows do not wait for it.
  const { data: tally } = useLibraryQuery(
    ['tally', collectionId, filter],
    async (library) => filter && library.shown.tally(collectionId, filter),
    ROWS,
  );

  function choose(changes) {
    forgetJustAdded();
    setView((view) => ({ ...view, ...changes, limit: FIRST_ROWS }));
  }
  return {
    rows: data?.rows,
    error,
    choices,
    filter,
    /** `{ itemCount, asideCount }` of what the filter shows, once that is known. */
    tally: filter && tally,
    choose,
    showAll: () => choose(NO_CHOICES),
    showMore() {
      const isLoaded = data?.hasMore && data.rows.length >= limit;
      if (isLoaded) setView({ ...choices, limit: Math.ceil(limit * 1.5) });
    },
  };
}

/** The tags of the items that `filter` shows, as `{ tag, count }` in alphabetical order. */
export const useTags = (collectionId, filter = null) =>
  useLoadedOnce((library) => library.shown.tags(collectionId, filter));
