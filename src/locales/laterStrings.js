// Only importing needs these, so they arrive with the later screens.
import deck from './en/deck.js';
import deckPreview from './en/deckPreview.js';
import files from './en/files.js';
import { addStrings } from './i18n.js';

addStrings(deck, deckPreview, files);
