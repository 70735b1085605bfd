/** People who use the API as the app does, for seeding the demo and for setting up tests. */
import { randomUUID } from 'node:crypto';

import { authorize, createConnection } from '@/api/connection';
import { publicApi, userApi, type Upload } from '@/api/routes';
import type { NewEnsemble } from '@core/contract/ensembles';
import type { MemberChange } from '@core/contract/members';

export const TEST_PASSWORD = 'eight-to-five';

export type NamedBytes = { name: string; bytes: Uint8Array };
export type Identity = { email?: string; name?: string };

const unkept = {
  read: async () => null,
  write: async () => {},
  clear: async () => {},
};

export function uploadOf(files: NamedBytes[]): Upload {
  const form = new FormData();
  files.forEach(({ name, bytes }) =>
    form.append('files', new Blob([new Uint8Array(bytes)]), name),
  );
  return { form, signal: new AbortController().signal, onProgress: () => {} };
}

export async function signUp(
  apiUrl: string,
  { email = `${randomUUID()}@example.com`, name }: Identity = {},
) {
  const { send } = createConnection({ apiUrl });
  const session = await publicApi(send).signUp({
    email,
    password: TEST_PASSWORD,
    name,
  });
  return {
    email,
    password: TEST_PASSWORD,
    api: userApi(authorize(send, session, unkept, () => {}).send),
  };
}
export type Person = Awaited<ReturnType<typeof signUp>>;

export async function foundEnsemble(
  apiUrl: string,
  ensemble: NewEnsemble,
  founder?: Identity,
) {
  const director = await signUp(apiUrl, founder);
  const inviteCode =
    (await director.api.createEnsemble(ensemble)).inviteCode ?? '';
  return {
    director,
    inviteCode,
    upload: (files: NamedBytes[]) =>
      director.api.uploadShow({}, uploadOf(files)),
    admit: async (standing: MemberChange, identity?: Identity) => {
      const person = await signUp(apiUrl, identity);
      await person.api.joinEnsemble({ inviteCode });
      const memberId = (await person.api.sync()).member?.id ?? '';
      await director.api.changeMember(memberId, standing);
      return { ...person, memberId };
    },
  };
}
export type Band = Awaited<ReturnType<typeof foundEnsemble>>;
