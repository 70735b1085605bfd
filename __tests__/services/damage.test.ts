import { namesIn } from './support/disk';
import { drill, music, photo, widthsOf } from './support/files';
import { until } from './support/phone';
import { offline, phoneOf, rehearsal } from './support/world';

const OUT_OF_STORAGE =
  'This phone is out of storage. Free some space and try again.';

/** A phone that holds one of everything, all of it synced. */
async function usedPhone() {
  const scene = await rehearsal([drill(), music()]);
  const { phone, show } = scene;
  await phone.write(show, 'Sent', { photos: [await photo(31)] });
  await phone.app.settings.changePreferences({ audioOffsetMs: 120 });
  await phone.app.bookmarks.write({
    [show.id]: { setId: show.sets[1].id, count: 3, picked: null },
  });
  await phone.sync();
  return scene;
}

async function expectEverything({ phone, show }) {
  expect(phone.holding(show).copy.whole).toBe(true);
  expect(await phone.labelsIn(show)).toEqual(['T3']);
  expect(await phone.musicOf(show)).toEqual(music().bytes);
  expect(await widthsOf(await phone.photosOf('Sent'))).toEqual([31]);
  expect(phone.settings.preferences.audioOffsetMs).toBe(120);
}

describe('a damaged cache', () => {
  it.each(['parsed', 'backdrop', 'wav$'])(
    'is mended when opening finds %s cut short',
    async name => {
      const { phone, show } = await usedPhone();
      const [path] = namesIn(phone.disk.files, name);
      phone.disk.files.set(path, phone.disk.files.get(path).slice(0, 100));
      await phone.open(show);
      expect(phone.holding(show).copy?.whole).toBeFalsy();
      await until(
        phone.app.drill.holdings,
        () => phone.holding(show).copy?.whole,
      );
      await expectEverything({ phone, show });
    },
  );

  it('is mended whichever record is unreadable, and loses no other', async () => {
    const { phone, show } = await usedPhone();
    const keys = [...phone.disk.records.keys()];
    expect(keys.map(key => key.split('/').at(-2)).sort()).toEqual([
      'bookmarks',
      'copies',
      'cursors',
      'notes',
      'phone',
      'settings',
      'sync',
    ]);
    for (const key of keys) {
      for (const damage of ['{"version":1,"val', '{"version":1,"value":7}']) {
        await offline(phone, () => phone.write(show, key + damage));
        phone.disk.records.set(key, damage);
        await phone.launch();
        await phone.sync();
        await expectEverything({ phone, show });
        expect(phone.entry(key + damage).unsent).toBeNull();
      }
    }
    expect(await phone.app.bookmarks.read(show.id)).toBeNull();
  });
});

describe('a backup that is restored without the files', () => {
  it('shows no drill as downloaded, and fetches all again unasked', async () => {
    const { phone, show } = await usedPhone();
    phone.disk.files.clear();
    await phone.launch();
    expect(phone.holding(show).copy).toBeUndefined();
    await phone.sync();
    await expectEverything({ phone, show });
  });

  it('sends an unsent note with the photos that the server has', async () => {
    const { phone, student } = await usedPhone();
    const draft = phone.draftOf('Sent');
    const photos = [...draft.photos, await photo(32)];
    await offline(phone, () =>
      phone.app.notes.save({ ...draft, text: 'Edited', photos }),
    );
    phone.disk.files.clear();
    phone.disk.session = null;
    await phone.launch();
    await phone.signIn(student);
    expect(phone.entry('Edited').unsent).toBeNull();
    expect(await widthsOf(await phone.photosOf('Edited'))).toEqual([31]);
  });
});

describe('a full disk', () => {
  it('says so of a download, and keeps the old copy', async () => {
    const { phone, show, rewrite } = await usedPhone();
    await rewrite([drill([-20, 0, 20])]);
    phone.disk.full = ['files'];
    await phone.sync();
    expect(phone.holding(show).problem).toBe(OUT_OF_STORAGE);
    await expectEverything({ phone, show });

    phone.disk.full = [];
    await phone.sync();
    expect(phone.holding(show).problem).toBeUndefined();
    expect((await phone.open(show)).songs[0].sets).toHaveLength(3);
  });

  it.each(['files', 'records'])(
    'fails a save whole when %s cannot grow',
    async full => {
      const { phone, show } = await usedPhone();
      phone.disk.full = [full];
      await expect(
        phone.write(show, 'New', { photos: [await photo(32)] }),
      ).rejects.toThrow(OUT_OF_STORAGE);
      expect(phone.texts).toEqual(['Sent']);
      expect(namesIn(phone.disk.files, 'jpg')).toHaveLength(1);
    },
  );

  it('still sends the queue and frees the room of a deleted show', async () => {
    const { phone, show, student, director, addShow } = await usedPhone();
    const old = await addShow([drill(), music()]);
    await phone.sync();
    await offline(phone, async () => {
      await phone.write(show, 'First', { photos: [await photo(32)] });
      await phone.write(show, 'Second');
    });
    await director.deleteShow(old.id);
    phone.disk.full = ['files', 'records'];
    await expect(phone.sync()).rejects.toThrow(OUT_OF_STORAGE);
    expect((await phoneOf(student)).texts).toEqual(['First', 'Second', 'Sent']);
    expect(namesIn(phone.disk.files, old.id)).toEqual([]);
  });

  it('skips no note that it had no room for', async () => {
    const { phone, show, student } = await usedPhone();
    const second = await phoneOf(student);
    await second.write(show, 'From the tablet');
    await second.sync();
    phone.disk.full = ['records'];
    await expect(phone.sync()).rejects.toThrow(OUT_OF_STORAGE);
    phone.disk.full = [];
    await phone.sync();
    expect(phone.texts).toEqual(['From the tablet', 'Sent']);
  });
});
