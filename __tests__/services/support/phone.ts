import { createAccount } from '@/services/account';

import { emptyDisk, mount } from './disk';

/** The app's services, on stand-ins for a phone's stores and clock. */
export class Phone {
  clockAheadMs = 0;

  constructor(apiUrl, disk = emptyDisk()) {
    this.apiUrl = apiUrl;
    this.disk = disk;
  }

  /** Closes the app if it is running, and starts it. */
  async launch({ timeoutMs } = {}) {
    this.stores?.stop();
    this.stores = mount(this.disk);
    this.account = createAccount(
      this.stores,
      this.stores.storage,
      { apiUrl: this.apiUrl, timeoutMs },
      () => Date.now() + this.clockAheadMs,
    );
    await this.account.start();
    return this;
  }

  async signIn({ email, password }) {
    await this.account.signIn({ email, password });
    await this.sync();
    return this;
  }

  get state() {
    return this.account.state.get();
  }

  get app() {
    return this.state.workspace;
  }

  /** Syncs, and waits for the downloads that this starts. */
  async sync() {
    const { sync, drill } = this.app;
    const refresh = jest.spyOn(drill, 'refresh');
    try {
      await sync();
    } finally {
      await Promise.all(refresh.mock.results.map(result => result.value));
    }
  }

  holding(show) {
    return this.app.drill.holdings.get()[show.id] ?? {};
  }

  open(show) {
    return this.app.drill.open(this.holding(show).copy);
  }

  async labelsIn(show) {
    const { songs } = await this.open(show);
    return songs[0].performers.map(performer => performer.label);
  }

  async musicOf(show) {
    const { songs, mediaUris } = await this.open(show);
    return bytesAt(mediaUris[songs[0].audioPath]);
  }

  get entries() {
    return this.app.notes.entries.get();
  }

  /** The notes that the user sees. */
  get texts() {
    return this.entries
      .filter(entry => entry.unsent !== 'delete')
      .map(entry => entry.note.text)
      .sort();
  }

  entry(text) {
    return this.entries.find(entry => entry.note.text === text);
  }

  write(show, text, fields = {}) {
    return this.app.notes.save({
      drillFileId: show.id,
      setId: show.sets[1].id,
      text,
      photos: [],
      diagram: null,
      ...fields,
    });
  }

  /** A note as the editor holds it. */
  draftOf(text) {
    const { note } = this.entry(text);
    return { ...note, photos: note.photos.map(path => ({ path })) };
  }

  edit(text, newText) {
    return this.app.notes.save({ ...this.draftOf(text), text: newText });
  }

  erase(text) {
    return this.app.notes.remove(this.entry(text).note.id);
  }

  photosOf(text) {
    const uris = this.app.notes.photoUris.get();
    return Promise.all(
      this.entry(text).note.photos.map(path => bytesAt(uris[path])),
    );
  }

  get settings() {
    return this.app.settings.current.get();
  }
}

const bytesAt = async uri =>
  uri ? Buffer.from(await (await fetch(uri)).arrayBuffer()) : null;

/** Resolves once an observable's value passes a check. */
export const until = (source, passes) =>
  new Promise(resolve => {
    const look = () => passes(source.get()) && resolve();
    source.subscribe(look);
    look();
  });
