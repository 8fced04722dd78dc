import { create } from 'zustand';
import { announce } from '../../platform/announce';
import { errorMessage } from './errorMessage.js';

const GOOD_NEWS_MS = 2500;

export const useToast = create(() => ({ toast: null }));

let timer;

export function dismissToast() {
  clearTimeout(timer);
  useToast.setState({ toast: null });
}

export function dismissGoodNews() {
  if (useToast.getState().toast?.kind === 'success') dismissToast();
}

export function dismissError() {
  if (useToast.getState().toast?.kind === 'error') dismissToast();
}

export function showToast(message) {
  clearTimeout(timer);
  useToast.setState({ toast: { kind: 'success', message } });
  announce(message);
  timer = setTimeout(dismissToast, GOOD_NEWS_MS);
}

/** Stays until it is dismissed, or the user tries again or moves on. */
export function showError(error) {
  clearTimeout(timer);
  useToast.setState({ toast: { kind: 'error', message: errorMessage(error) } });
}
