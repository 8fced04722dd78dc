export const SESSION_LENGTHS = [10, 15, 20];

/** What sets each mode apart. Everything else about a session is shared. */
export const MODES = {
  flashcards: { selfRated: true, free: true, byEar: true, cardActions: true },
  multiple: { free: true, byEar: true, cardActions: true },
  quickpick: { pairs: true, secondsToAnswer: 5 },
  millionaire: { rungs: 15, lives: 1, lifelines: true },
  invaders: { lives: 3 },
  flappy: { lives: 3 },
};

export const MODE_IDS = Object.keys(MODES);

export const needsOptions = (mode) => !MODES[mode].selfRated;
