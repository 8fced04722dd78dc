import { z } from 'zod';
import { LIMITS } from './limits.js';
import { isLongerThan } from './text.js';
import { optionalText, requiredText } from './validation.js';

// As in validation.js, each message is a code.

export const ACCOUNT_LIMITS = {
  emailLength: 254,
  password: { min: 8, max: 200 },
  displayName: { min: 3, max: 20 },
};

// Loose on purpose: no mail is sent, so this only has to catch a slip.
const EMAIL = /^[^\s\p{C}@]{1,64}@(?:[^\s\p{C}@.,]{1,63}\.){1,8}[^\s\p{C}@.,]{2,63}$/u;

// A name is shown to other players, so it may not break a line or turn the text around it.
const CONTROLS = /[\p{Cc}\p{Zl}\p{Zp}\u202a-\u202e\u2066-\u2069]/u;
const VISIBLE = /[\p{L}\p{N}\p{P}\p{S}]/u;

const atLeast = (limit) => [
  (text) => isLongerThan(text, limit - 1),
  { error: 'tooShort', params: { limit } },
];

// The OpenAPI document cannot see into a refinement.
const lengths = ({ min, max }) => ({ minLength: min, maxLength: max });

export const email = requiredText(ACCOUNT_LIMITS.emailLength).toLowerCase().regex(EMAIL, 'email');

/** Spaces count in a password. Its Unicode form does not, since keyboards differ in that. */
const typedPassword = z
  .string('required')
  .min(1, 'required')
  .normalize('NFKC')
  .refine((text) => !isLongerThan(text, ACCOUNT_LIMITS.password.max), {
    error: 'tooLong',
    params: { limit: ACCOUNT_LIMITS.password.max },
  });

export const password = typedPassword
  .refine(...atLeast(ACCOUNT_LIMITS.password.min))
  .meta(lengths(ACCOUNT_LIMITS.password));

export const displayName = optionalText(ACCOUNT_LIMITS.displayName.max)
  .regex(VISIBLE, 'required')
  .refine(...atLeast(ACCOUNT_LIMITS.displayName.min))
  .refine((text) => !CONTROLS.test(text), 'unstorable')
  .meta(lengths(ACCOUNT_LIMITS.displayName));

export const ttsRate = z
  .number('required')
  .min(LIMITS.speechRate.min, 'outOfRange')
  .max(LIMITS.speechRate.max, 'outOfRange');

export const referralCode = z
  .string('required')
  .trim()
  .min(1, 'required')
  .toUpperCase()
  .regex(/^[A-Z0-9]{6,10}$/, 'referralInvalid');

export const signUpForm = z.object({ email, password, displayName });

export const signInForm = z.object({ email, password: typedPassword });

export const passwordForm = z.object({ currentPassword: typedPassword, newPassword: password });

export const accountChanges = z.object({ displayName, ttsRate }).partial();
