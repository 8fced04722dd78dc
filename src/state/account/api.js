import { Platform } from 'react-native';
import { createApi } from '../../api/createApi.js';
import { API_URL } from '../../config.js';
import { tokenStore } from '../../platform/tokenStore';
import { useAccount } from './account.js';
import { showError } from '../ui/toast.js';

function onUnauthorized(refusedToken) {
  if (refusedToken !== useAccount.getState().token) return;
  useAccount.setState({ token: null });
  tokenStore.clear().catch(showError);
}

/** Calls that stay with one account, whoever is signed in by the time they are sent. */
export const apiWith = (token) =>
  createApi({
    baseUrl: API_URL,
    getToken: () => token,
    onUnauthorized,
    platformCompresses: Platform.OS !== 'web',
  });

export const currentApi = () => apiWith(useAccount.getState().token);
