// Welcome and Home need none of these, so they arrive with the later screens.
import collection from './en/collection.js';
import deck from './en/deck.js';
import deckPreview from './en/deckPreview.js';
import files from './en/files.js';
import { addStrings } from './i18n.js';

addStrings(collection, deck, deckPreview, files);
