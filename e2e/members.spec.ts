import { expect, test } from './support/test';

test('a director admits, links and removes members', async ({
  phone,
  band,
  student,
  show,
}) => {
  const members = phone.control(/^(Dana|Theo|Zoe)/);
  const zoe = await band.admit({ role: 'pending' }, { name: 'Zoe' });
  await phone.signIn(band.director);
  await phone.tap('Members');
  await expect(members).toHaveText([
    /^Zoe/,
    /^Dana\s*Director$/,
    /^Theo\s*Student · T3$/,
  ]);

  await phone.tap(/^Zoe/, /^Student leader/, 'B7');
  await expect(phone.control('Linked spot B7')).toBeVisible();
  await phone.tap('Back', /^Theo/, 'Remove from ensemble', 'Remove member');

  await expect(members).toHaveText([/^Dana/, /^Zoe\s*Student leader · B7$/]);
  expect(await zoe.api.shows()).toEqual([show]);
  expect(await student.api.sync()).toMatchObject({
    member: null,
    drillFiles: [],
  });
});

test('a director types a label before there is drill, renews the code, and stays director', async ({
  phone,
  band,
  student,
}) => {
  const { api } = band.director;
  await phone.signIn(band.director);
  await phone.tap('Members', /^Theo/, /^Linked spot/);
  await phone.input(/^Search/).fill(' M4 ');
  await phone.tap('Link to "M4"');
  await expect
    .poll(() => student.api.sync())
    .toMatchObject({ member: { performerLabel: 'M4' } });

  await phone.tap('Back');
  await phone.sees(band.inviteCode);
  await phone.tap('New code', 'Replace the code');
  await phone.isOn('Members');
  const { ensemble } = await api.sync();
  expect(ensemble?.inviteCode).not.toBe(band.inviteCode);
  await phone.sees(`${ensemble?.inviteCode}`);

  await phone.tap(/^Dana/, /^Staff/);
  await phone.sees(/^An ensemble needs a director/);
  await expect(phone.control(/^Director/)).toBeChecked();
});

test('an unlinked student is told whom to ask, and gets their spot at the next sync', async ({
  phone,
  band,
  show,
}) => {
  const student = await band.admit({ role: 'student' });
  await phone.page.clock.install();
  await phone.enter(student, show, 'Drill Book View');
  await phone.sees('Set 1', 'Ask your director to link your spot.');

  await band.director.api.changeMember(student.memberId, {
    performerLabel: 'B8',
  });
  await phone.skipToNextSync();
  await phone.sees(
    'Side 2: 2 steps inside 45',
    '8 steps in front of front hash',
  );
});

test('a student is told when a song lacks their label', async ({
  phone,
  band,
  show,
}) => {
  await phone.enter(
    await band.admit({ role: 'student', performerLabel: 'F1' }),
    show,
    'Drill Book View',
  );
  await phone.sees('Side 1: 2 steps inside 35');

  await phone.goToSet(8);
  await phone.sees("F1 isn't in this song. Ask your director.");
});
