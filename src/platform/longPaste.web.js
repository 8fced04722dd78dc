/**
 * Gives `onLongText` what a field inside `view` would hold after a paste that `isLong`, and keeps it
 * out of the field, where laying out thousands of lines would freeze the page.
 */
export function catchLongPaste(view, isLong, onLongText) {
  function intercept(event) {
    const { value, selectionStart, selectionEnd } = event.target;
    const pasted = event.clipboardData.getData('text/plain');
    if (value === undefined || !isLong(pasted)) return;
    event.preventDefault();
    onLongText(value.slice(0, selectionStart) + pasted + value.slice(selectionEnd));
  }
  view.addEventListener('paste', intercept);
  return () => view.removeEventListener('paste', intercept);
}
