// Android stops JavaScript's timers while the app is in the background, but still delivers events.
// An alarm is a timer that such an event can set off instead.

const pending = new Set();

/** Like setTimeout, but gives the function that cancels it. */
export function setAlarm(ms, action) {
  const alarm = { dueAt: performance.now() + ms, ring };
  const timer = setTimeout(ring, ms);

  function cancel() {
    clearTimeout(timer);
    pending.delete(alarm);
  }

  function ring() {
    cancel();
    action();
  }

  pending.add(alarm);
  return cancel;
}

export function ringOverdueAlarms() {
  const now = performance.now();
  for (const alarm of pending) if (alarm.dueAt <= now) alarm.ring();
}
