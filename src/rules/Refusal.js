/** An expected "no", with a stable code that the interface turns into a message. */
export class Refusal extends Error {
  constructor(code, details = {}) {
    super(code);
    this.name = 'Refusal';
    this.code = code;
    this.details = details;
  }
}
