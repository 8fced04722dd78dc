const finePointer = window.matchMedia('(hover: hover) and (pointer: fine)');

let focusCameFromPointer = false;
document.addEventListener('pointerdown', () => (focusCameFromPointer = true), true);
document.addEventListener('keydown', ({ key }) => (focusCameFromPointer &&= key !== 'Tab'), true);

export const hasKeyboard = () => finePointer.matches;

/** react-native-web lets Space press buttons only, not switches and radios. */
export const spaceKeyProps = (press) => ({
  onKeyDown(event) {
    if (event.key !== ' ' || event.repeat) return;
    event.preventDefault();
    press();
  },
});

/** Calls the function that `actionFor(key)` gives, if any. Letters arrive in lower case. */
export function listenToKeys(actionFor) {
  function onKeyDown(event) {
    const { key, target } = event;
    if (event.ctrlKey || event.metaKey || event.altKey || !key) return;
    if (target.closest?.('input, textarea, [aria-modal]')) return;
    const action = actionFor(key.length === 1 ? key.toLowerCase() : key);
    if (!action) return;
    const control = (key === ' ' || key === 'Enter') && target.closest?.('button, a');
    // A control reached with Tab keeps its own Space and Enter; one last clicked does not.
    if (control && !focusCameFromPointer) return;
    if (control) control.blur();
    event.preventDefault();
    event.stopPropagation();
    if (!event.repeat) action();
  }
  document.addEventListener('keydown', onKeyDown, true);
  return () => document.removeEventListener('keydown', onKeyDown, true);
}
