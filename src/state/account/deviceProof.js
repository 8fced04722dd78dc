import AsyncStorage from '@react-native-async-storage/async-storage';
import { apiWith } from './api.js';

// With the proof that it has signed in before, a device is not locked out by other people's guesses.
const keyOf = (email) => `deviceProof.${email}`;

/** Signs in or up on the server, and gives its `{ token, account }`. */
export async function requestSession(credentials, { isNew }) {
  const api = apiWith(null);
  const kept = await AsyncStorage.getItem(keyOf(credentials.email));
  const { deviceProof, ...session } = await (isNew
    ? api.signUp(credentials)
    : api.signIn({ ...credentials, deviceProof: kept }));
  if (deviceProof) await AsyncStorage.setItem(keyOf(session.account.email), deviceProof);
  return session;
}

export const eraseDeviceProof = ({ email }) => AsyncStorage.removeItem(keyOf(email));
