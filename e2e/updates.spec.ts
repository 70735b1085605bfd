import { closer, opener } from './support/drill';
import { notesOnServer } from './support/notes';
import { expect, test } from './support/test';

test.describe('when staff change the show', () => {
  let show;
  let songs;

  test.beforeEach(async ({ phone, band, student }) => {
    show = await band.upload([opener(), closer()]);
    ({ songs } = await band.director.api.summary(show.id));
    await phone.page.clock.install();
    await phone.enter(student, show, 'Drill Book View');
  });

  test('a slow loop plays on', async ({ phone, band }) => {
    await phone.tap(
      'More',
      '0.5×',
      'Loop some sets',
      /^Set 2/,
      /^Set 3/,
      'Play',
    );
    await band.director.api.changeSong(show.id, songs[1].id, {
      title: 'Finale',
    });
    await phone.skipToNextSync();

    await expect(
      phone.page.getByText('This show was just updated'),
    ).toBeAttached();
    await phone.sees('Looping: Sets 2–3');
    await phone.tap('Pause', 'More');
    await expect(phone.control('0.5×')).toBeChecked();
  });

  test('a note that is being written outlasts its song', async ({
    phone,
    band,
    student,
  }) => {
    await phone.tap('Notes', 'Add a note');
    await phone.fill({ Note: 'Guide left' });
    await band.director.api.removeSong(show.id, songs[0].id);
    await phone.skipToNextSync();
    await phone.sees(`Set ${songs[1].sets[0].number}`);

    await phone.tap('Save note');
    await expect
      .poll(() => notesOnServer(student))
      .toMatchObject([{ text: 'Guide left', setId: songs[1].sets[0].id }]);
  });
});
