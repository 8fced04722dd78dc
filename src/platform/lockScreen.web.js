/** A browser stops speech when the screen locks. */
export const holdLockScreen = null;
