import { placeOf } from '@/services/drill/bookmarks';
import { coordinateOf } from '@core/drill/coordinates';
import { moveOf } from '@core/drill/move';

import { digestOf, widthsOf } from './support/files';
import { sampleDisk } from './support/sample';
import { newPhone, server } from './support/world';

describe('what the first release stored opens offline with', () => {
  let phone;
  let show;

  beforeEach(async () => {
    server.fail('offline');
    phone = await newPhone(sampleDisk('phone-v1'));
    show = await phone.open(phone.app.standing.get().drillFiles[0]);
  });

  it('the student and their library', () => {
    expect(phone.app.standing.get()).toMatchObject({
      user: { name: 'Theo Alvarez', email: 'theo@school.example' },
      member: { role: 'student', performerLabel: 'T3' },
      ensemble: { name: 'Pride of Testing' },
      drillFiles: [{ title: 'Opener', revision: 1 }],
    });
    expect(phone.holding(show).copy).toMatchObject({
      revision: 1,
      whole: true,
    });
  });

  it('the drill, the backdrop and the music', async () => {
    const [song] = show.songs;
    const move = moveOf(song, song.performers[0], 2);
    expect(coordinateOf(song.surface, move.dot).sideToSide).toBe(
      'Side 1: On 45',
    );
    expect(move).toMatchObject({ counts: 8, stepSize: 4 });
    expect(song.sets[2].startMs).toBe(4000);
    expect(show.backdrops[0].map(dot => moveOf(song, dot, 2).dot.x)).toEqual([
      72, 72,
    ]);
    expect(digestOf(await phone.musicOf(show))).toBe(
      '3772feddba40ec7e1a96a4dc3b3dd5bd6c2f400bf13c8e9312227350e6bc5b7f',
    );
  });

  it('the notes, one still to be sent with its photo and diagram', async () => {
    expect(phone.texts).toEqual(['Dress to the 35', 'Horn up on 5']);
    expect(phone.entry('Dress to the 35').unsent).toBeNull();
    const { unsent, note } = phone.entry('Horn up on 5');
    expect([unsent, note.setId]).toEqual(['save', show.songs[0].sets[2].id]);
    expect(note.diagram.strokes[0].points.flat()).toEqual([72, 42, 80, 40.5]);
    expect(await widthsOf(await phone.photosOf(note.text))).toEqual([31]);
  });

  it('the views and preferences, with their unsent edits', () => {
    expect(phone.settings).toMatchObject({
      views: [
        { name: 'Standard', fontScale: 1.25, active: false },
        { name: 'Right thumb', layout: 'oneRight', active: true },
      ],
      preferences: { wording: 'from', audioOffsetMs: 120 },
    });
  });

  it('the bookmark', async () => {
    const bookmark = await phone.app.bookmarks.read(show.id);
    expect(placeOf(show.songs, bookmark)).toEqual({
      songIndex: 0,
      setIndex: 2,
      count: 5,
    });
  });
});
