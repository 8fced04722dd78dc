import { z } from 'zod';
import { Refusal } from '../../src/rules/Refusal.js';
import { validate } from '../../src/rules/validation.js';

const MOST_ERRORS = 20;

export const noContent = { 204: z.undefined().describe('Done') };

export const failure = z
  .object({ code: z.string(), details: z.record(z.string(), z.unknown()) })
  .describe('A refusal, with its stable code');

/** Refuses bad input with the same field errors as the app's forms get. */
export const validatorCompiler =
  ({ schema }) =>
  (input) => {
    const { value, errors } = validate(schema, input);
    if (!errors) return { value };
    const first = Object.fromEntries(Object.entries(errors).slice(0, MOST_ERRORS));
    return { error: new Refusal('invalid', { errors: first }) };
  };
