import { floorShow, opener, picture } from './support/drill';
import { playToCountOne } from './support/music';
import { expect, test } from './support/test';

test('the app starts offline and opens drill, music and covers', async ({
  phone,
  band,
  student,
  show,
}) => {
  const indoors = await band.upload([floorShow(), await picture('Tarp.png')]);
  await phone.signIn(student);
  await expect(phone.text('Ready offline')).toHaveCount(2);

  phone.setNetwork('offline');
  await phone.launch();
  await phone.sees(/^You're offline/);
  await phone.openShow(indoors);
  await phone.tap('Field View');
  await expect(phone.field.marks('picture').locator('img')).toHaveJSProperty(
    'naturalWidth',
    80,
  );

  await phone.tap('Back', 'Back');
  await phone.openShow(show);
  await phone.sees('Side 1: 4 steps inside 40');
  await phone.tap('Field View');
  expect(await playToCountOne(phone)).toMatchObject({
    place: 'Set 2, count 1 of 16',
    playing: true,
  });
});

const FAILURES = [
  ['offline', "You're offline"],
  ['refused', "You don't have permission to do that."],
] as const;

for (const [mode, message] of FAILURES) {
  test(`${mode}: sign-in, upload, delete and a member change each say so`, async ({
    phone,
    band,
    student,
    show,
  }) => {
    phone.setNetwork(mode);
    await phone.signIn(band.director);
    await phone.sees(message);
    phone.setNetwork('none');
    await phone.tap('Sign in');
    await phone.sees('Ready offline');

    phone.setNetwork(mode);
    await phone.pick('Add file', [opener()]);
    await phone.sees(message);
    await phone.tap('Delete Embers', 'Delete show');
    await phone.sees('Delete Embers?', message);

    phone.setNetwork('none');
    await phone.tap('Cancel', 'Members', /^Theo/);
    await phone.isOn('Theo');
    phone.setNetwork(mode);
    await phone.tap(/^Staff/);
    await phone.sees(message);
    await expect(phone.control(/^Student Sees/)).toBeChecked();

    expect(await student.api.sync()).toMatchObject({
      member: { role: 'student' },
      drillFiles: [show],
    });
  });
}
