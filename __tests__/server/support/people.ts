/** Users of a server, who reach it only through its API. */
import { randomUUID } from 'node:crypto';
import { request } from 'node:http';

import { photoPath } from '@core/contract/notes';

import { drill, picture } from './files';

export const PASSWORD = 'eight-to-five';

function formOf(files) {
  const form = new FormData();
  files.forEach(({ name, bytes }) =>
    form.append('files', new Blob([bytes]), name),
  );
  return form;
}

/** Requests are written as "GET /path". A list is sent as files, and anything else as JSON. */
export function clientOf(server, token?) {
  const bearer = token ? { authorization: `Bearer ${token}` } : {};

  async function send(route, content?, headers = {}) {
    const [method, path] = route.split(' ');
    const isJson = content && !Array.isArray(content);
    const response = await fetch(server.url + path, {
      method,
      headers: {
        ...bearer,
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(content) : content && formOf(content),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const answersJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: answersJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  return {
    send,
    status: async (route, content?) => (await send(route, content)).status,
    /** The body of an answer that must be a success. */
    async call(route, content?) {
      const { status, body } = await send(route, content);
      if (status >= 300) {
        throw new Error(`${route} gave ${status}: ${body.message}`);
      }
      return body;
    },
    /** Sends a file's bytes, but not the end of the request. `answer` is null if the connection drops. */
    startUpload(path, { name, bytes }) {
      const sending = request(server.url + path, {
        method: 'POST',
        headers: {
          ...bearer,
          'content-type': 'multipart/form-data; boundary=stepoff',
        },
      });
      const answer = new Promise(resolve =>
        sending
          .on('error', () => resolve(null))
          .on('response', async response => {
            const body = JSON.parse(Buffer.concat(await response.toArray()));
            resolve({ status: response.statusCode, body });
          }),
      );
      sending.write(
        `--stepoff\r\ncontent-disposition: form-data; name="files"; filename="${name}"\r\n\r\n`,
      );
      sending.write(bytes);
      return {
        answer,
        finish: () => sending.end('\r\n--stepoff--\r\n'),
        drop: () => sending.destroy(),
      };
    },
  };
}

export const refusal = (status, words) => ({
  status,
  body: { message: expect.stringMatching(words) },
});

export async function signUp(server, name?) {
  const email = `${randomUUID()}@school.example`;
  const session = await clientOf(server).call('POST /auth/signup', {
    email,
    password: PASSWORD,
    name,
  });
  return { ...clientOf(server, session.token), ...session, email };
}

const asMember = async user => ({
  ...user,
  member: (await user.call('GET /sync')).member,
});

/** The director of a new ensemble. */
export async function newDirector(server) {
  const user = await signUp(server);
  const { inviteCode } = await user.call('POST /ensembles', {
    name: 'Pride of Testing',
    kind: 'field',
  });
  return {
    ...(await asMember(user)),
    inviteCode,
    async admit(role, performerLabel = null, name?) {
      const joiner = await signUp(server, name);
      await joiner.call('POST /ensembles/join', { inviteCode });
      const { member } = await asMember(joiner);
      const change = { role, performerLabel };
      return {
        ...joiner,
        member: await user.call(`PATCH /members/${member.id}`, change),
      };
    },
    async addShow(files = [drill()]) {
      const file = await user.call('POST /drill-files', files);
      const path = `/drill-files/${file.id}`;
      return { ...file, path, ...(await user.call(`GET ${path}/parsed`)) };
    },
  };
}

export const minutesAgo = minutes =>
  new Date(Date.now() - minutes * 60_000).toISOString();

export const noteOn = (show, fields = {}) => ({
  drillFileId: show.id,
  setId: show.songs[0].sets[1].id,
  text: 'Guide right',
  photos: [],
  updatedAt: minutesAgo(10),
  ...fields,
});

export const addNote = (user, show, fields = {}) =>
  user.call(`PUT /notes/${randomUUID()}`, noteOn(show, fields));

export async function addPhoto(user) {
  const id = randomUUID();
  await user.call(`PUT /photos/${id}`, [await picture('photo.png')]);
  return photoPath(user.member.userId, id);
}

export const previewRewrite = (user, show, files) =>
  user.call(`POST ${show.path}/songs/${show.songs[0].id}/rewrites`, files);
