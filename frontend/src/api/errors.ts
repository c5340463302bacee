import { AxiosError } from 'axios';

import type { ErrorResponse } from './generated';

/** The server's codes, plus the failures in which no valid response arrived. */
export type ErrorCode = ErrorResponse['code'] | 'timeout' | 'offline' | 'unexpected';

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly context: ErrorResponse['context'] = {},
  ) {
    super(`API request failed with code=${code}`);
  }
}

export function convertAxiosError(error: AxiosError<Partial<ErrorResponse>>): ApiError {
  if (error.response) {
    return new ApiError(error.response.data?.code ?? 'unexpected', error.response.data?.context);
  }
  return new ApiError(error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'offline');
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the request may have taken effect although it failed. */
export function isOutcomeUnknown(error: unknown): boolean {
  return hasErrorCode(error, 'timeout', 'offline', 'unexpected', 'payment_pending');
}

/** Returns the JSON name of the request field that the server refused, if it named one. */
export function getErrorField(error: unknown): string | undefined {
  return error instanceof ApiError ? error.context.field?.toString() : undefined;
}
