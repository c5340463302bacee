import { create } from 'zustand';

import type { SessionResponse } from '../api/generated';
import type { SecureStorage } from '../services/types';

const STORAGE_KEY = 'session';

interface SessionState {
  status: 'signedOut' | 'expired' | 'guest' | 'needsProfile' | 'signedIn' | 'suspended';
  token: string | null;
  accountId: string | null;
}

export const useSessionStore = create<SessionState>(() => ({
  status: 'signedOut',
  token: null,
  accountId: null,
}));

/** Loads the stored session, and stores every later change. */
export async function restoreSession(storage: SecureStorage): Promise<void> {
  useSessionStore.subscribe((session) => storage.setItem(STORAGE_KEY, JSON.stringify(session)));
  const storedSession = await storage.getItem(STORAGE_KEY);
  if (storedSession) {
    useSessionStore.setState(JSON.parse(storedSession) as SessionState);
  }
}

export function startSession({ token, account }: SessionResponse): void {
  useSessionStore.setState({
    status: account ? 'signedIn' : 'needsProfile',
    token,
    accountId: account?.id ?? null,
  });
}

export function completeRegistration(accountId: string): void {
  useSessionStore.setState({ status: 'signedIn', accountId });
}

export function startGuestSession(): void {
  useSessionStore.setState({ status: 'guest' });
}

/** A suspended session keeps its token, so that it resumes when the suspension is lifted. */
export function setSessionSuspended(isSuspended: boolean): void {
  if (useSessionStore.getState().accountId) {
    useSessionStore.setState({ status: isSuspended ? 'suspended' : 'signedIn' });
  }
}

export function endSession(status: 'signedOut' | 'expired'): void {
  useSessionStore.setState({ status, token: null, accountId: null });
}

export function useIsSignedIn(): boolean {
  return useSessionStore((session) => session.status === 'signedIn');
}
