import { FlashcardsMode } from './FlashcardsMode.js';
import { MultipleChoiceMode } from './MultipleChoiceMode.js';

/** Each mode's view, in the picker's order. A view takes `{ session, state, narrator }`. */
export const MODE_VIEWS = {
  flashcards: { icon: 'cards', View: FlashcardsMode },
  multiple: { icon: 'format-list-checks', View: MultipleChoiceMode },
};
