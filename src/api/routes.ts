/** One function for each route, typed and checked by the contract. */
import type { AxiosRequestConfig, Method } from 'axios';
import { z } from 'zod';

import {
  sessionSchema,
  type AccountDeletion,
  type CodeLogin,
  type Login,
  type PasswordChange,
  type SignUp,
} from '@core/contract/accounts';
import { drillFileSchema, type UploadQuery } from '@core/contract/drillFiles';
import {
  ensembleSchema,
  type Join,
  type NewEnsemble,
} from '@core/contract/ensembles';
import {
  castEntrySchema,
  memberSchema,
  signInCodeSchema,
  type MemberChange,
} from '@core/contract/members';
import { noteSchema, type NoteWrite } from '@core/contract/notes';
import type { Preferences, ViewWrite } from '@core/contract/settings';
import {
  rewritePreviewSchema,
  showSummarySchema,
  type AdditionQuery,
  type ShowChange,
  type SongChange,
} from '@core/contract/showEditing';
import { syncSchema } from '@core/contract/sync';

import { ApiError, unlessMissing } from './ApiError';
import type { Send } from './connection';

export type Upload = {
  form: FormData;
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress: (share: number) => void;
};

const TRANSFER_TIMEOUT_MS = 60_000;
const nothing = z.unknown().transform(() => undefined);

const caller =
  (send: Send) =>
  async <Answer>(
    schema: z.ZodType<Answer>,
    method: Method,
    url: string,
    more?: AxiosRequestConfig,
  ) => {
    const answer = schema.safeParse(await send({ method, url, ...more }));
    if (!answer.success) {
      throw new ApiError(
        'answered',
        "Stepoff could not read the server's answer. Check your network, or update the app.",
      );
    }
    return answer.data;
  };

/** An upload takes as long as it takes: the user sees its progress and can cancel it. */
const uploading = (
  { form, signal, onProgress }: Upload,
  params?: object,
): AxiosRequestConfig => ({
  data: form,
  params,
  signal,
  timeout: 0,
  onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
});

export function publicApi(send: Send) {
  const call = caller(send);
  return {
    signUp: (data: SignUp) =>
      call(sessionSchema, 'POST', '/auth/signup', { data }),
    logIn: (data: Login) =>
      call(sessionSchema, 'POST', '/auth/login', { data }),
    logInWithCode: (data: CodeLogin) =>
      call(sessionSchema, 'POST', '/auth/code', { data }),
  };
}

export function userApi(send: Send) {
  const call = caller(send);
  const show = (id: string) => `/drill-files/${id}`;
  const setPassword = (data: PasswordChange) =>
    call(nothing, 'POST', '/auth/password', { data });
  return {
    sync: (since?: string) =>
      call(syncSchema, 'GET', '/sync', { params: { since } }),
    changePassword: (data: PasswordChange) =>
      setPassword(data).catch((error: unknown) => {
        if (!(error instanceof ApiError && error.repeated)) {
          throw error;
        }
        // If the try that timed out worked, the new password is the current one.
        return setPassword({ ...data, currentPassword: data.newPassword });
      }),
    deleteAccount: (data: AccountDeletion) =>
      call(nothing, 'DELETE', '/account', { data }),

    createEnsemble: (data: NewEnsemble) =>
      call(ensembleSchema, 'POST', '/ensembles', { data }),
    joinEnsemble: (data: Join) =>
      call(ensembleSchema, 'POST', '/ensembles/join', { data }),
    renewInviteCode: () =>
      call(ensembleSchema, 'POST', '/ensembles/invite-code'),
    members: () => call(z.array(memberSchema), 'GET', '/members'),
    changeMember: (id: string, data: MemberChange) =>
      call(memberSchema, 'PATCH', `/members/${id}`, { data }),
    removeMember: (id: string) =>
      call(nothing, 'DELETE', `/members/${id}`).catch(unlessMissing),
    issueSignInCode: (id: string) =>
      call(signInCodeSchema, 'POST', `/members/${id}/sign-in-code`),
    cast: () => call(z.array(castEntrySchema), 'GET', '/performers'),

    shows: () => call(z.array(drillFileSchema), 'GET', '/drill-files'),
    uploadShow: (query: UploadQuery, upload: Upload) =>
      call(drillFileSchema, 'POST', '/drill-files', uploading(upload, query)),
    deleteShow: (id: string) => call(nothing, 'DELETE', show(id)),
    summary: (id: string) =>
      call(showSummarySchema, 'GET', `${show(id)}/summary`),
    changeShow: (id: string, data: ShowChange) =>
      call(showSummarySchema, 'PATCH', show(id), { data }),
    changeSong: (id: string, songId: string, data: SongChange) =>
      call(showSummarySchema, 'PATCH', `${show(id)}/songs/${songId}`, { data }),
    removeSong: (id: string, songId: string) =>
      call(showSummarySchema, 'DELETE', `${show(id)}/songs/${songId}`),
    addFiles: (id: string, query: AdditionQuery, upload: Upload) =>
      call(showSummarySchema, 'POST', `${show(id)}/files`, {
        ...uploading(upload, query),
        // The system has a timeout of its own, and a second try would add the song again.
        'axios-retry': { retries: 0 },
      }),
    previewRewrite: (id: string, songId: string, upload: Upload) =>
      call(
        rewritePreviewSchema,
        'POST',
        `${show(id)}/songs/${songId}/rewrites`,
        uploading(upload),
      ),
    applyRewrite: (id: string, rewriteId: string) =>
      call(
        showSummarySchema,
        'POST',
        `${show(id)}/rewrites/${rewriteId}/apply`,
      ),
    discardRewrite: (id: string, rewriteId: string) =>
      call(nothing, 'DELETE', `${show(id)}/rewrites/${rewriteId}`),

    /** As JSON text, which the cache keeps as it came. */
    drillText: (id: string, part: 'parsed' | 'backdrop') =>
      call(z.string(), 'GET', `${show(id)}/${part}`, {
        responseType: 'text',
        timeout: TRANSFER_TIMEOUT_MS,
      }),
    fileBytes: async (
      path: string,
      range?: { first: number; last: number },
    ) => {
      const bytes = await send({
        url: `/files/${path}`,
        responseType: 'arraybuffer',
        timeout: TRANSFER_TIMEOUT_MS,
        headers: range && { Range: `bytes=${range.first}-${range.last}` },
      });
      return new Uint8Array(bytes as ArrayBuffer);
    },

    putPhoto: (id: string, data: FormData) =>
      call(nothing, 'PUT', `/photos/${id}`, {
        data,
        timeout: TRANSFER_TIMEOUT_MS,
      }),
    putNote: (id: string, data: NoteWrite) =>
      call(noteSchema, 'PUT', `/notes/${id}`, { data }),
    deleteNote: (id: string) => call(nothing, 'DELETE', `/notes/${id}`),
    putView: (id: string, data: ViewWrite) =>
      call(nothing, 'PUT', `/views/${id}`, { data }),
    deleteView: (id: string) => call(nothing, 'DELETE', `/views/${id}`),
    putPreferences: (data: Preferences) =>
      call(nothing, 'PUT', '/preferences', { data }),
  };
}
export type UserApi = ReturnType<typeof userApi>;
