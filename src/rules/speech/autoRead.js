const OTHER_SIDE = { prompt: 'answer', answer: 'prompt' };

/**
 * A collection's choice names a side of its items, so it follows that text into Reverse. This turns
 * it into the side of the card as asked, and back.
 */
export const followText = (choice, reverse) => (reverse && OTHER_SIDE[choice]) || choice;

export const readsSide = (choice, side) => choice === side || choice === 'both';
