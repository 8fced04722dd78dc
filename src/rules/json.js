/** The value of a JSON text, or undefined when it is not one. */
export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
