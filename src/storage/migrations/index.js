import library from './001-library.js';

// A migration's number is its place here. Once released, it never changes: add another.
export const MIGRATIONS = [library];
