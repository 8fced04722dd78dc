/** Starts opening the stored data and draws the app. A phone needs its root registered at once. */
export function launch({ open, draw }) {
  open();
  draw();
}
