import { leaveNote, notesOnServer, writeNote } from './support/notes';
import { expect, test } from './support/test';

const NO_MATCH = "That email and password don't match.";

test('a newcomer joins with a sloppy code and waits until they have a role', async ({
  phone,
  band,
}) => {
  const { api } = band.director;
  const code = band.inviteCode.toLowerCase();
  await phone.page.clock.install();
  await phone.launch();
  await phone.signUp('Sam');
  await phone.fill({ 'Invite code': '000000' });
  await phone.tap('Join ensemble');
  await phone.sees(/^No ensemble has that invite code/);

  await phone.fill({
    'Invite code': ` ${code.slice(0, 3)} - ${code.slice(3)} `,
  });
  await phone.tap('Join ensemble');
  await phone.sees('Ridge Band', 'Waiting for your director');

  const [waiting] = await api.members();
  await api.changeMember(waiting.id, { role: 'student' });
  await phone.skipToNextSync();
  await phone.isOn('Drill Library');
});

test('a sign-in code from the director sets a new password', async ({
  phone,
  newPhone,
  band,
  student,
}) => {
  await phone.signIn(band.director);
  await phone.tap('Members', /^Theo/, /^Issue a sign-in code/);
  const code = await phone.part('sign-in-code').innerText();

  const studentPhone = await newPhone();
  await studentPhone.launch();
  await studentPhone.tap('Forgot your password?');
  await studentPhone.fill({
    'Sign-in code': code,
    Email: student.email,
    'New password': 'mark-time-4',
  });
  await studentPhone.tap('Set password and sign in', 'Settings');
  await studentPhone.sees('Student · T3');
  await expect(student.api.sync()).rejects.toMatchObject({ status: 401 });
});

test('a changed password replaces the old one', async ({ phone, student }) => {
  await phone.signIn(student);
  await phone.tap('Settings', /^Account/, 'Change password');
  await phone.fill({
    'Current password': 'a wrong one',
    'New password': 'mark-time-4',
  });
  await phone.tap('Save');
  await phone.sees("That isn't your current password.");
  await phone.fill({ 'Current password': student.password });
  await phone.tap('Save', 'Sign out');

  await phone.signIn(student);
  await phone.sees(NO_MATCH);
  await phone.signIn({
    email: ` ${student.email.toUpperCase()} `,
    password: 'mark-time-4',
  });
  await phone.isOn('Drill Library');
});

test('signing out asks about unsent notes, and the next user sees nothing of the last', async ({
  phone,
  band,
  student,
  show,
}) => {
  await leaveNote(student, show, 1, 'Sent long ago');
  await phone.enter(student, show, 'Notes', 'Next set');
  phone.setNetwork('offline');
  await writeNote(phone, 'Never sent');
  await phone.tap('Back', 'Back', 'Settings', /^Account/, 'Sign out');
  await phone.sees(
    'Sign out with unsent notes?',
    /^Your changes to 1 note are only on this phone/,
  );
  await phone.tap('Drop them and sign out');
  await phone.isOn('Stepoff');

  phone.setNetwork('none');
  const next = await band.admit({ role: 'student', performerLabel: 'B7' });
  await phone.enter(next, show);
  await phone.sees('B7 at set 1');
  await phone.tap('Notes');
  await phone.isOn('Notes on set 1');
  await expect(phone.text(/Sent long ago|On other sets/)).toHaveCount(0);
  expect(await notesOnServer(next)).toEqual([]);
  expect(await notesOnServer(student)).toMatchObject([
    { text: 'Sent long ago' },
  ]);
});

test('a deleted account leaves the ensemble and cannot sign in', async ({
  phone,
  band,
  student,
}) => {
  await phone.signIn(student);
  await phone.tap('Settings', /^Account/, 'Delete account');
  await phone.fill({ Password: student.password });
  await phone.tap('Delete my account');

  await phone.signIn(student);
  await phone.sees(NO_MATCH);
  expect(await band.director.api.members()).toMatchObject([{ name: 'Dana' }]);
});
