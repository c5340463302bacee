import type { CheckInRequest } from '../../../api/generated';

/** A code must leave the camera's view for this long before it is checked again. */
const RESCAN_DELAY_MS = 2000;

/** Turns a stream of camera frames and typed codes into one check-in request at a time. */
export class ScanTracker {
  private isBusy = false;
  private lastCameraScan = { code: '', seenAtMs: 0 };
  /** Requests without a response. Repeating the id gives "admitted" and not "already used". */
  private readonly pendingScanIdsByCode = new Map<string, string>();

  constructor(private readonly generateId: () => string) {}

  /** Returns null while the previous scan is in progress or its result is on screen. */
  startScan(code: string): CheckInRequest | null {
    if (this.isBusy) {
      return null;
    }
    this.isBusy = true;
    const scanId = this.pendingScanIdsByCode.get(code) ?? this.generateId();
    this.pendingScanIdsByCode.set(code, scanId);
    return { code, scanId };
  }

  /** Also returns null for a code that has stayed in view since it was checked. */
  startCameraScan(code: string, nowMs: number): CheckInRequest | null {
    const previous = this.lastCameraScan;
    const isStillInView = code === previous.code && nowMs - previous.seenAtMs < RESCAN_DELAY_MS;
    const request = isStillInView ? null : this.startScan(code);
    if (isStillInView || request) {
      this.lastCameraScan = { code, seenAtMs: nowMs };
    }
    return request;
  }

  recordResponse(code: string): void {
    this.pendingScanIdsByCode.delete(code);
  }

  finishScan(nowMs: number): void {
    this.isBusy = false;
    this.lastCameraScan.seenAtMs = nowMs;
  }
}
