// Every time is UTC milliseconds and a day is 24 hours, so no change of clocks moves anything.
export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
