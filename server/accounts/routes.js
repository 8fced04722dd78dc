import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import { accountChanges, passwordForm, signInForm, signUpForm } from '../../src/rules/account.js';
import { backgroundTask } from '../backgroundTask.js';
import { noContent } from '../http/schemas.js';
import * as accounts from './accounts.js';
import { accountView, viewAccount } from './accountView.js';
import { closeAccount, eraseClosedAccounts } from './deletion.js';
import { isDeviceProof, issueDeviceProof } from './deviceProofs.js';
import { countAttempt } from './throttle.js';
import { revokeToken } from './tokens.js';

// Most accounts are erased by then. Nobody has to wait for a larger one.
const ERASING_AWAITED_MS = 1000;

const deviceProof = z
  .string()
  .max(100)
  .describe("Sent with this device's next sign-in, so that others' guesses do not lock it out");
const signInRequest = signInForm.extend({ deviceProof: deviceProof.optional().catch(undefined) });
const signedIn = z.object({ token: z.string(), deviceProof, account: accountView });

export async function accountRoutes(app) {
  const { db, now, settings } = app;
  const open = { auth: 'none' };
  const welcome = async ({ user, token }) => ({
    token,
    deviceProof: await issueDeviceProof(db, user.id),
    account: await viewAccount(db, user, now()),
  });
  const ownAccount = async ({ userId }) =>
    viewAccount(db, await accounts.requireUser(db, userId), now());
  const erase = backgroundTask(app, 'erasing accounts', (signal) =>
    eraseClosedAccounts(db, settings.dataDir, signal),
  );
  app.addHook('onListen', async () => void erase());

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
    schema: { summary: 'Get a token', body: signInRequest, response: { 200: signedIn } },
    async handler(request) {
      const { email, password, deviceProof: proof } = request.body;
      const user = await accounts.findUser(db, 'email', email);
      const device = (await isDeviceProof(db, user?.id, proof)) ? proof : undefined;
      const forgive = await countAttempt(request, 'password', { account: email, device });
      const token = await accounts.signIn(db, user, password, now());
      await forgive();
      return welcome({ user, token });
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
      const { userId, token, body } = request;
      const user = await accounts.requireUser(db, userId);
      const forgive = await countAttempt(request, 'password', {
        account: user.email,
        device: token,
      });
      await accounts.changePassword(db, user, { ...body, keptToken: token }, now());
      await forgive();
      return reply.code(204).send();
    },
  });

  app.delete('/account', {
    schema: { summary: 'Delete the account and all its data', response: noContent },
    async handler({ userId }, reply) {
      await closeAccount(db, userId);
      await Promise.race([erase(), sleep(ERASING_AWAITED_MS, null, { ref: false })]);
      return reply.code(204).send();
    },
  });
}
