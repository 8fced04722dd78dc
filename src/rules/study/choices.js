/** Answers a day. */
export const DAILY_GOALS = [20, 40, 80, 160];

export const DEFAULT_DAILY_GOAL = 40;

/** The sides of an item that a session reads aloud unasked. */
export const AUTO_READ_CHOICES = ['off', 'prompt', 'answer', 'both'];
