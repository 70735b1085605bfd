import { picture } from './support/drill';
import { gap } from './support/Fingers';
import { drawStroke, leaveNote, notesOnServer } from './support/notes';
import { expect, shows, test } from './support/test';

test('a note under the production notes is edited, then deleted', async ({
  phone,
  student,
  show,
}) => {
  await leaveNote(student, show, 3, 'Guide left');
  await phone.enter(
    student,
    show,
    /Embers Opener/,
    /^Set 3/,
    'Notes, 1 of yours',
  );
  await phone.sees('Horns to the box', 'Guide left');

  await phone.tap('Edit note');
  await phone.fill({ Note: 'Guide right' });
  await phone.tap('Save note');
  await shows(phone.part('note'), 'Guide right', 'Synced');
  expect(await notesOnServer(student)).toMatchObject([{ text: 'Guide right' }]);

  await phone.tap('Edit note', 'Delete note', 'Delete for good');
  await phone.isOn('Notes on set 3');
  await expect(phone.part('note')).toHaveCount(0);
  await expect.poll(() => notesOnServer(student)).toEqual([]);
});

test('a note holds up to 6 photos', async ({ phone, student, show }) => {
  const seven = await Promise.all(
    [...'ABCDEFG'].map(name => picture(`${name}.png`)),
  );
  await phone.enter(student, show, 'Notes', 'Add a note');
  await phone.pick('Library', seven);
  await expect(phone.control(/^Photo \d/)).toHaveCount(6);
  await expect(phone.control('Library')).toBeDisabled();
  await expect(phone.control('Camera')).toBeDisabled();

  await phone.tap('Photo 2', 'Remove photo');
  await phone.sees('Photos, 5 of 6');
  await phone.pick('Camera', [seven[6]]);
  await phone.sees('Photos, 6 of 6');
  await phone.tap('Save note');
  await phone.sees('Synced');
  expect((await notesOnServer(student))[0].photos).toHaveLength(6);
});

test('a refused permission keeps the text and diagram, and links to settings', async ({
  phone,
  student,
  show,
}) => {
  await phone.launch('?photos=refused');
  await phone.enter(student, show, 'Notes', 'Add a note');
  await phone.fill({ Note: 'Guide left' });
  await phone.tap('Draw on the field');
  await drawStroke(phone);
  await phone.tap('Done', 'Camera');
  await phone.sees(/^Stepoff isn't allowed to use your camera/);
  await phone.tap('Open settings');
  await phone.sees(/opens Stepoff's system settings/);

  await phone.tap('Save note');
  await shows(phone.part('note'), 'Guide left');
  await expect(phone.field.marks('stroke')).toHaveCount(1);
});

test('leaving with unsaved text asks first', async ({
  phone,
  student,
  show,
}) => {
  await phone.enter(student, show, 'Notes', 'Add a note');
  await phone.fill({ Note: 'Half a thought' });
  await phone.tap('Back');
  await phone.isOn('Leave without saving?');
  await phone.tap('Cancel');
  await expect(phone.input('Note')).toHaveValue('Half a thought');

  await phone.tap('Back', 'Discard changes');
  await phone.isOn('Notes on set 1');
  await expect(phone.part('note')).toHaveCount(0);
});

test('a stroke stays on its spots when the field is flipped', async ({
  phone,
  student,
  show,
}) => {
  const { field } = phone;
  await phone.enter(student, show, 'Notes', 'Add a note', 'Draw on the field');
  await drawStroke(phone);
  await phone.tap('Undo', 'Blue', 'Thick');
  await phone.fingers.drag(
    await field.pointAt(-8, 16),
    await field.pointAt(-20, 20),
  );
  await phone.tap('Done', 'Save note');
  await phone.sees('Synced');

  await phone.tap('Performer side. Flip');
  await phone.sees('Director side');
  expect(
    gap(await field.pointAt(-14, 18), await field.placeOf('stroke')),
  ).toBeLessThan(1);
  expect(await notesOnServer(student)).toMatchObject([
    { diagram: { strokes: [{ color: '#2a78e4', width: 9 }] } },
  ]);
});
