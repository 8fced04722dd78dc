import { FlappyMode } from './FlappyMode.js';
import { FlashcardsMode } from './FlashcardsMode.js';
import { InvadersMode } from './InvadersMode.js';
import { MillionaireMode } from './MillionaireMode.js';
import { MultipleChoiceMode } from './MultipleChoiceMode.js';
import { QuickPickMode } from './QuickPickMode.js';

/** Each mode's view, in the picker's order. A view takes `{ session, state, narrator }`. */
export const MODE_VIEWS = {
  flashcards: { icon: 'cards', View: FlashcardsMode },
  multiple: { icon: 'format-list-checks', View: MultipleChoiceMode },
  quickpick: { icon: 'timer-outline', View: QuickPickMode },
  millionaire: { icon: 'stairs-up', View: MillionaireMode },
  invaders: { icon: 'space-invaders', View: InvadersMode },
  flappy: { icon: 'bird', View: FlappyMode },
};
