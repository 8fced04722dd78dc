import { secretStore } from './secretStore';

/** Holds `{ userId, token }` as one value, so that a token is never used for another's library. */
export const tokenStore = secretStore('token');
