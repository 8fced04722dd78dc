import { randomBytes } from 'node:crypto';
import { OperatorError } from '../../server/OperatorError.js';
import { dataOption, withDatabase } from './storage.js';

// The password is made here, not typed, which keeps it out of the shell's history.
async function reset(typedEmail, options) {
  const { email } = await import('../../src/rules/account.js');
  const { resetPassword } = await import('../../server/accounts/accounts.js');
  const address = email.safeParse(typedEmail).data ?? '';
  const password = randomBytes(8).toString('hex').match(/.{4}/g).join('-');
  if (!(await withDatabase(options, (db) => resetPassword(db, address, password)))) {
    throw new OperatorError(`No account has the email address ${typedEmail}.`);
  }
  console.log(`New password for ${address}: ${password}`);
  console.log('Every device is signed out. The password can be changed in Profile.');
}

export function addUser(program) {
  program
    .command('user')
    .description('manage accounts')
    .command('reset-password')
    .description('give an account a new, random password and sign out its devices')
    .argument('<email>')
    .addOption(dataOption())
    .action(reset);
}
