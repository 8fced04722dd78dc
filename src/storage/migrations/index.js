import library from './001-library.js';
import media from './002-media.js';
import courseDigest from './003-course-digest.js';
import accounts from './004-accounts.js';
import answers from './005-answers.js';

// A migration's number is its place here. Once released, it never changes: add another.
export const MIGRATIONS = [library, media, courseDigest, accounts, answers];
