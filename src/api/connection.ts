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

/**
 * Sends as one user. A 401 brings one refresh, which concurrent calls share.
 * Only a refresh that the server refuses ends the session.
 */
export function authorize(
  send: Send,
  first: Session,
  tokens: SecureTokenStore,
  onExpired: () => void,
) {
  let session = first;
  let refreshing: Promise<void> | null = null;
  const closing = new AbortController();

  async function refresh(): Promise<void> {
    try {
      const data = { refreshToken: session.refreshToken };
      const { signal } = closing;
      session = sessionSchema.parse(
        await send({ method: 'POST', url: '/auth/refresh', data, signal }),
      );
      await tokens.write(session);
    } catch (error) {
      if (hasStatus(error, 401)) {
        onExpired();
      }
      throw error;
    } finally {
      refreshing = null;
    }
  }

  const sendWith = ({ token }: Session, request: AxiosRequestConfig) =>
    closing.signal.aborted
      ? Promise.reject(new ApiError('canceled', 'You are signed out.'))
      : send({
          signal: closing.signal,
          ...request,
          headers: { ...request.headers, Authorization: `Bearer ${token}` },
        });

  const sendAuthorized: Send = async request => {
    const used = session;
    try {
      return await sendWith(used, request);
    } catch (error) {
      if (!hasStatus(error, 401)) {
        throw error;
      }
      if (session === used) {
        await (refreshing ??= refresh());
      }
      return sendWith(session, request);
    }
  };

  return {
    send: sendAuthorized,
    /** Cancels what is under way, and all that would follow. */
    close: () => closing.abort(),
    /** Ends the session on the server. It works after `close` too. */
    revoke: () =>
      send({
        method: 'POST',
        url: '/auth/logout',
        headers: { Authorization: `Bearer ${session.token}` },
      }),
  };
}
