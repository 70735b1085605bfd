import axios, { type AxiosRequestConfig } from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';

import type { SecureTokenStore } from '@/services/device/device';
import { observable } from '@/utils/observable';
import { sessionSchema, type Session } from '@core/contract/accounts';

import { ApiError, asApiError, hasStatus, isKind, isTimeout } from './ApiError';

export type ConnectionSettings = { apiUrl: string; timeoutMs?: number };
export type Send = (request: AxiosRequestConfig) => Promise<unknown>;

/** The way to the server. A network error is what "offline" means. */
export function createConnection({
  apiUrl,
  timeoutMs = 15_000,
}: ConnectionSettings) {
  const http = axios.create({
    baseURL: apiUrl,
    timeout: timeoutMs,
    transitional: { clarifyTimeoutError: true },
  });
  axiosRetry(http, {
    retries: 2,
    retryCondition: isTimeout,
    retryDelay: exponentialDelay,
    shouldResetTimeout: true,
  });
  const online = observable(true);

  const send: Send = async request => {
    try {
      const response = await http.request<unknown>(request);
      online.set(true);
      return response.data;
    } catch (cause) {
      const error = asApiError(cause);
      if (isKind(error, 'offline', 'answered')) {
        online.set(isKind(error, 'answered'));
      }
      throw error;
    }
  };
  return { send, online };
}

const bearing = ({ token }: Session, request: AxiosRequestConfig) => ({
  ...request,
  headers: { ...request.headers, Authorization: `Bearer ${token}` },
});

const renewed = async (send: Send, { refreshToken }: Session) =>
  sessionSchema.parse(
    await send({
      method: 'POST',
      url: '/auth/refresh',
      data: { refreshToken },
    }),
  );

/**
 * Sends as one user. A 401 brings one refresh, which concurrent calls share.
 * Only a refresh that the server refuses ends the session.
 */
export function authorize(
  send: Send,
  first: Session,
  tokens: SecureTokenStore,
  onExpired: () => unknown,
) {
  let session = first;
  let refreshing: Promise<void> | null = null;
  let storing = Promise.resolve();
  let closed = false;
  const underWay = new Set<AbortController>();

  const sendUntilClosed: Send = async request => {
    if (closed || request.signal?.aborted) {
      throw new ApiError('canceled', 'Canceled.');
    }
    const call = new AbortController();
    request.signal?.addEventListener?.('abort', () => call.abort());
    underWay.add(call);
    try {
      return await send({ ...request, signal: call.signal });
    } finally {
      underWay.delete(call);
    }
  };

  async function refresh(): Promise<void> {
    try {
      session = await renewed(sendUntilClosed, session);
      // If this fails, the stored session still has the refresh token, which never changes.
      storing = tokens.write(session).catch(() => {});
    } catch (error) {
      if (hasStatus(error, 401)) {
        await onExpired();
      }
      throw error;
    } finally {
      refreshing = null;
    }
  }

  const sendAuthorized: Send = async request => {
    const used = session;
    try {
      return await sendUntilClosed(bearing(used, request));
    } catch (error) {
      if (!hasStatus(error, 401)) {
        throw error;
      }
      if (session === used) {
        await (refreshing ??= refresh());
      }
      return sendUntilClosed(bearing(session, request));
    }
  };

  return {
    send: sendAuthorized,
    /** Cancels what is under way, and all that would follow. Once it resolves, no token is stored any more. */
    close: () => {
      closed = true;
      underWay.forEach(call => call.abort());
      return storing;
    },
    /** Ends the session on the server, even after `close` or with a token that has run out. */
    revoke: async () =>
      send(
        bearing(await renewed(send, session), {
          method: 'POST',
          url: '/auth/logout',
        }),
      ),
  };
}
