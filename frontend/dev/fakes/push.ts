import type { PushGateway, PushPayload } from '../../src/services/push';

/** Logs and records its calls, and shows nothing. */
export class FakePushGateway implements PushGateway {
  readonly registeredTokens: string[] = [];
  readonly sentPushes: { userId: string; payload: PushPayload }[] = [];

  async register(token: string): Promise<void> {
    console.info('PushGateway.register', token);
    this.registeredTokens.push(token);
  }

  async send(userId: string, payload: PushPayload): Promise<void> {
    console.info('PushGateway.send', userId, payload);
    this.sentPushes.push({ userId, payload });
  }

  async isPermissionDenied(): Promise<boolean> {
    return false;
  }

  subscribeToTaps(): () => void {
    return () => {};
  }
}
