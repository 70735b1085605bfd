import { copyOf, emptyDisk, namesIn } from './support/disk';
import { drill, music, photo, widthsOf } from './support/files';
import { newPhone, offline, phoneOf, rehearsal, server } from './support/world';

/**
 * Runs `work` on copies of a phone, closing the app at its first write, then at
 * its second, and so on until it gets through. Each is reopened for `check`.
 */
async function closeAtEachWrite({ disk }, { prepare = () => {}, work, check }) {
  let writes = 0;
  for (let finished = false; !finished; writes++) {
    const phone = await newPhone(copyOf(disk));
    await prepare(phone);
    finished = await Promise.race([
      phone.stores.stopAfter(writes).then(() => false),
      work(phone).then(() => true),
    ]);
    await check(await phone.launch(), finished);
  }
  expect(writes).toBeGreaterThan(2);
}

describe('the app, closed in the middle', () => {
  it('of a save has the note as it was or as it was saved', async () => {
    const { phone: original, show } = await rehearsal();
    const [first, ...photos] = await Promise.all([31, 32, 33].map(photo));
    await offline(original, () =>
      original.write(show, 'Old', { photos: [first] }),
    );
    server.fail('offline');

    await closeAtEachWrite(original, {
      work: phone =>
        phone.app.notes.save({ ...phone.draftOf('Old'), text: 'New', photos }),
      async check(phone, finished) {
        const [text] = phone.texts;
        const widths = await widthsOf(await phone.photosOf(text));
        expect(phone.texts).toEqual([finished ? 'New' : text]);
        expect(widths).toEqual({ Old: [31], New: [32, 33] }[text]);
        expect(namesIn(phone.disk.files, 'jpg')).toHaveLength(widths.length);
      },
    });
  });

  it('of a sync loses nothing in either direction', async () => {
    const { phone: original, show, student } = await rehearsal();
    const tablet = await phoneOf(student);

    await closeAtEachWrite(original, {
      async prepare(phone) {
        await Promise.all(tablet.texts.map(text => tablet.erase(text)));
        await tablet.app.settings.changePreferences({ audioOffsetMs: 0 });
        await tablet.write(show, 'Incoming', { photos: [await photo(31)] });
        await tablet.sync();
        await offline(phone, async () => {
          await phone.write(show, 'Outgoing', { photos: [await photo(32)] });
          await phone.app.settings.changePreferences({ audioOffsetMs: 120 });
        });
      },
      work: phone => phone.sync(),
      async check(phone) {
        for (const each of [phone, tablet]) {
          await each.sync();
          expect(each.texts).toEqual(['Incoming', 'Outgoing']);
          expect(await widthsOf(await each.photosOf('Incoming'))).toEqual([31]);
          expect(await widthsOf(await each.photosOf('Outgoing'))).toEqual([32]);
          expect(each.settings.preferences.audioOffsetMs).toBe(120);
        }
      },
    });
  });

  it('of a first download offers no half of a file', async () => {
    const { phone: original, addShow } = await rehearsal();
    const show = await addShow([drill(), music()]);

    await closeAtEachWrite(original, {
      work: phone => phone.sync(),
      async check(phone) {
        const { copy } = phone.holding(show);
        const offered = copy ? await phone.musicOf(show) : null;
        expect(offered).toEqual(copy?.whole ? music().bytes : null);
        await phone.sync();
        expect(await phone.musicOf(show)).toEqual(music().bytes);
        expect(namesIn(phone.disk.files, show.id)).toHaveLength(3);
      },
    });
  });

  it("of a rewrite's download has one revision whole, with its own music", async () => {
    const musicBySetCount = { 5: music(4000), 3: music(6000) };
    const {
      phone: original,
      show,
      rewrite,
    } = await rehearsal([drill(), musicBySetCount[5]]);
    await rewrite([drill([-20, 0, 20]), musicBySetCount[3]]);

    await closeAtEachWrite(original, {
      work: phone => phone.sync(),
      async check(phone) {
        const { sets } = (await phone.open(show)).songs[0];
        expect(await phone.musicOf(show)).toEqual(
          musicBySetCount[sets.length].bytes,
        );
        await phone.sync();
        expect(await phone.musicOf(show)).toEqual(musicBySetCount[3].bytes);
        expect(phone.disk.files.size).toBe(3);
      },
    });
  });

  it("of the next user's sign-in never opens the last user's notes", async () => {
    const { phone: original, show, band } = await rehearsal();
    const next = await band.admit({ role: 'leader' });
    await offline(original, () => original.write(show, 'Private'));
    original.disk.session = null;

    await closeAtEachWrite(original, {
      work: phone => phone.signIn(next),
      async check(phone) {
        await (phone.app ? phone.sync() : phone.signIn(next));
        expect(phone.app.standing.get().user.email).toBe(next.email);
        expect(phone.texts).toEqual([]);
      },
    });
  });

  it('of a sign-out is signed in with everything, or signed out with no stray file', async () => {
    const { phone: original } = await rehearsal();
    server.fail('offline');

    await closeAtEachWrite(original, {
      work: phone => phone.app.signOut(),
      async check({ disk, state }, finished) {
        const emptied = finished || namesIn(disk.records, 'users').length === 0;
        expect(disk.files).toEqual(
          (emptied ? emptyDisk() : original.disk).files,
        );
        expect(state.status).toBe(disk.session ? 'signedIn' : 'signedOut');
      },
    });
  });
});
