import assert from 'node:assert/strict';
import { test } from 'node:test';
import { displayName, email, password, referralCode } from './account.js';
import { validate } from './validation.js';

function outcome(schema, input) {
  const { value, errors } = validate(schema, input);
  return errors ? `refused: ${errors[''].code}` : value;
}

const CASES = {
  'an email': [
    email,
    [' Ada@Example.COM ', 'ada@example.com'],
    ["zoë.o'neil+it@example.com", "zoë.o'neil+it@example.com"],
    ['  ', 'refused: required'],
    ['ada', 'refused: email'],
    ['ada@example', 'refused: email'],
    ['ada@example,com', 'refused: email'],
    ['a da@example.com', 'refused: email'],
    ['a\u001bda@example.com', 'refused: email'],
    [`${'a'.repeat(250)}@example.com`, 'refused: tooLong'],
  ],
  'a password': [
    password,
    [' spaces count ', ' spaces count '],
    ['perche\u0301 no', 'perch\u00e9 no'],
    ['1234567', 'refused: tooShort'],
    ['x'.repeat(201), 'refused: tooLong'],
  ],
  'a display name': [
    displayName,
    [' Ada ', 'Ada'],
    ['🙂'.repeat(20), '🙂'.repeat(20)],
    ['🙂🙂', 'refused: tooShort'],
    ['x'.repeat(21), 'refused: tooLong'],
    ['\u200b\u200b\u200b', 'refused: required'],
    ['Ada\nLovelace', 'refused: unstorable'],
    ['Ada\u202e', 'refused: unstorable'],
  ],
  'a referral code': [
    referralCode,
    [' abc123 ', 'ABC123'],
    ['ABC12', 'refused: referralInvalid'],
    ['ABCDE123456', 'refused: referralInvalid'],
    ['ABC-123', 'refused: referralInvalid'],
  ],
};

for (const [name, [schema, ...cases]] of Object.entries(CASES)) {
  test(`${name} is cleaned, or refused with a code`, () => {
    assert.deepEqual(
      cases.map(([input]) => [input, outcome(schema, input)]),
      cases,
    );
  });
}
