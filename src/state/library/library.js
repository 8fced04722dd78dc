import { create } from 'zustand';

/** The open database, and the library of whoever is studying (null before Welcome is passed). */
export const useLibraryStore = create(() => ({
  database: null,
  library: null,
  accountSwitches: 0,
}));

export const useLibrary = () => useLibraryStore((state) => state.library);

export const currentLibrary = () => useLibraryStore.getState().library;
