/** A failure whose one-line message tells the operator what to do. */
export class OperatorError extends Error {
  name = 'OperatorError';
}
