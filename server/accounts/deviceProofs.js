import { createHmac, randomBytes } from 'node:crypto';
import { hashOf } from '../hashOf.js';

// A device gets a proof when it signs in, and keeps it after signing out. The proof opens nothing.
// It only keeps other people's wrong guesses from counting against that device.

async function proofOf(db, userId, deviceId) {
  const { deviceProofKey } = await db.selectFrom('secrets').selectAll().executeTakeFirstOrThrow();
  const signature = createHmac('sha256', deviceProofKey).update(`${userId} ${deviceId}`);
  return `${deviceId}.${signature.digest('base64url')}`;
}

export const issueDeviceProof = (db, userId) =>
  proofOf(db, userId, randomBytes(12).toString('base64url'));

/** Hashes are compared, so that the time taken tells nothing about the right signature. */
export const isDeviceProof = async (db, userId, proof = '') =>
  hashOf(proof) === hashOf(await proofOf(db, userId, proof.split('.')[0]));
