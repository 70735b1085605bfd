import { isAxiosError, isCancel, type AxiosError } from 'axios';

import { refusalSchema } from '@core/contract/errors';

type Kind = 'offline' | 'timeout' | 'canceled' | 'answered';

/** A call that failed, with a message for the user. */
export class ApiError extends Error {
  constructor(
    readonly kind: Kind,
    message: string,
    readonly status?: number,
    /** Whether it was sent again after a timeout, so that an earlier try may have worked. */
    readonly repeated = false,
  ) {
    super(message);
  }
}

export const OFFLINE_MESSAGE = "You're offline";

/** Android reports a timeout as a plain network error, so only how long it took tells them apart. */
export function isTimeout({ code, config }: AxiosError): boolean {
  const tookMs =
    Date.now() - (config?.['axios-retry']?.lastRequestTime ?? Infinity);
  return (
    code === 'ETIMEDOUT' ||
    (code === 'ERR_NETWORK' && tookMs >= (config?.timeout || Infinity))
  );
}

export const hasStatus = (error: unknown, ...statuses: number[]): boolean =>
  error instanceof ApiError && statuses.includes(error.status ?? 0);

export const isKind = (error: unknown, ...kinds: Kind[]): boolean =>
  error instanceof ApiError && kinds.includes(error.kind);

/** No other call would get through either, and the user is told why in another place. */
export const isCutOff = (error: unknown): boolean =>
  isKind(error, 'offline', 'canceled') || hasStatus(error, 401);

/** For `catch`, where it is no failure that the server lacks the thing. */
export function unlessMissing(error: unknown): undefined {
  if (!hasStatus(error, 404)) {
    throw error;
  }
}

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : 'Something went wrong. Try again.';

export function asApiError(error: unknown): unknown {
  if (isCancel(error)) {
    return new ApiError('canceled', 'Canceled.');
  }
  if (!isAxiosError(error)) {
    return error;
  }
  if (!error.response?.status) {
    return isTimeout(error)
      ? new ApiError(
          'timeout',
          'The server took too long to answer. Try again.',
        )
      : new ApiError('offline', OFFLINE_MESSAGE);
  }
  const { status } = error.response;
  const general =
    status === 403
      ? "You don't have permission to do that."
      : 'The server had a problem. Try again in a moment.';
  const message = refusalSchema.safeParse(error.response.data).data?.message;
  const repeated = Boolean(error.config?.['axios-retry']?.retryCount);
  // A connection that drops in the middle of a good answer still has its status.
  return status < 300
    ? new ApiError('offline', OFFLINE_MESSAGE)
    : new ApiError('answered', message ?? general, status, repeated);
}
