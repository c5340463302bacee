import type { NotificationResponse } from '../api/generated';

/** What a notification opens. */
export type NotificationSubject = Pick<NotificationResponse, 'subjectType' | 'subjectId'>;

export interface PushPayload extends NotificationSubject {
  title: string;
  body: string;
}

/** Callers ignore every failure, because the in-app lists are the source of truth. */
export interface PushGateway {
  /** Makes this phone a recipient. Without a push vendor, token is the account id. */
  register(token: string): Promise<void>;
  send(userId: string, payload: PushPayload): Promise<void>;
  isPermissionDenied(): Promise<boolean>;
  /** Reports each notification that the user taps. Returns the function that unsubscribes. */
  subscribeToTaps(listener: (subject: NotificationSubject) => void): () => void;
}
