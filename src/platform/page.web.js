export function setPageTitle(title) {
  if (title) document.title = title;
}

/** Starts a screen reader and the Tab order at a new screen's title, unless a field has the focus. */
export function focusHeading(heading) {
  if (!heading) return;
  const focused = document.activeElement;
  if (focused?.matches('input, textarea') && heading.closest('main')?.contains(focused)) return;
  heading.tabIndex = -1;
  heading.focus({ preventScroll: true });
}

/** Has the browser ask before a reload or a closed tab, until the function given back is called. */
export function askBeforeClosing() {
  const ask = (event) => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}

/** Takes the focus to `heading` if the control that had it was just disabled or removed. */
export function recoverFocus(heading) {
  const focused = document.activeElement;
  if (focused === document.body || focused?.disabled) focusHeading(heading);
}
