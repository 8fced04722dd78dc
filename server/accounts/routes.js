import { z } from 'zod';
import { accountChanges, passwordForm, signInForm, signUpForm } from '../../src/rules/account.js';
import { noContent } from '../http/schemas.js';
import * as accounts from './accounts.js';
import { accountView, viewAccount } from './accountView.js';
import { countAttempt } from './throttle.js';
import { revokeToken } from './tokens.js';

const signedIn = z.object({ token: z.string(), account: accountView });

export async function accountRoutes(app) {
  const { db, now, settings } = app;
  const open = { auth: 'none' };
  const welcome = async ({ user, token }) => ({
    token,
    account: await viewAccount(db, user, now()),
  });
  const ownAccount = async ({ userId }) =>
    viewAccount(db, await accounts.requireUser(db, userId), now());

  app.post('/auth/sign-up', {
    config: open,
    schema: { summary: 'Create an account', body: signUpForm, response: { 201: signedIn } },
    async handler(request, reply) {
      await countAttempt(request, 'signUp');
      reply.code(201);
      return welcome(await accounts.signUp(db, request.body, now()));
    },
  });

  app.post('/auth/sign-in', {
    config: open,
    schema: { summary: 'Get a token', body: signInForm, response: { 200: signedIn } },
    async handler(request) {
      const forgive = await countAttempt(request, 'password', request.body.email);
      const result = await accounts.signIn(db, request.body, now());
      await forgive();
      return welcome(result);
    },
  });

  app.delete('/auth/token', {
    schema: { summary: 'Sign out, revoking this token', response: noContent },
    async handler({ token }, reply) {
      await revokeToken(db, token);
      return reply.code(204).send();
    },
  });

  app.get('/account', {
    schema: { summary: 'Read the account', response: { 200: accountView } },
    handler: ownAccount,
  });

  app.patch('/account', {
    schema: {
      summary: 'Change the display name or the speech rate',
      body: accountChanges,
      response: { 200: accountView },
    },
    async handler(request) {
      await accounts.updateAccount(db, request.userId, request.body);
      return ownAccount(request);
    },
  });

  app.put('/account/password', {
    schema: {
      summary: 'Change the password and sign out the other devices',
      body: passwordForm,
      response: noContent,
    },
    async handler(request, reply) {
      const user = await accounts.requireUser(db, request.userId);
      const forgive = await countAttempt(request, 'password', user.email);
      await accounts.changePassword(db, user, request.body, request.token);
      await forgive();
      return reply.code(204).send();
    },
  });

  app.delete('/account', {
    schema: { summary: 'Delete the account and all its data', response: noContent },
    async handler({ userId }, reply) {
      await accounts.deleteAccount(db, settings.dataDir, userId);
      return reply.code(204).send();
    },
  });
}
