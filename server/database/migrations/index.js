import * as core from './001-core.js';
import * as sync from './002-sync.js';
import * as media from './003-media.js';
import * as coursesByCollectionId from './004-courses-by-collection-id.js';
import * as answers from './005-answers.js';
import * as accounts from './006-accounts.js';
import * as singlePurposeIndexes from './007-single-purpose-indexes.js';

/** Applied in the order of their names. A released migration is never edited. */
export const migrations = {
  '001-core': core,
  '002-sync': sync,
  '003-media': media,
  '004-courses-by-collection-id': coursesByCollectionId,
  '005-answers': answers,
  '006-accounts': accounts,
  '007-single-purpose-indexes': singlePurposeIndexes,
};
