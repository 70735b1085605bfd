import { audit } from './support/audit';
import { opener, picture, textFile } from './support/drill';
import { drawStroke, writeNote } from './support/notes';
import { test } from './support/test';

/** Each stop is the taps that lead to a screen or tray, and then its title. */
async function tour(phone, ...stops) {
  for (const stop of stops) {
    await phone.tap(...stop.slice(0, -1));
    await audit(phone, stop.at(-1));
  }
}

test('the way in meets WCAG AA', async ({ phone, band }) => {
  await phone.launch();
  await tour(
    phone,
    ['Sign in', 'Stepoff'],
    ['Forgot your password?', 'Forgot your password?'],
    ['Back', 'Create an account', 'Create an account'],
  );
  await phone.tap('Back');
  await phone.signUp('Sam');
  await audit(phone, 'Your ensemble');
  await phone.fill({ 'Invite code': band.inviteCode });
  await tour(
    phone,
    ['Join ensemble', 'Almost in'],
    ['Use another code', 'Join with a code'],
    ['Back', 'Account', 'Account'],
    ['Change password', 'Change password'],
    ['Close', 'Delete account', 'Delete your account?'],
  );
});

test('the library and the show editor meet WCAG AA', async ({
  phone,
  band,
  show,
}) => {
  await band.upload([textFile('Memo.3da')]);
  await phone.signIn(band.director);
  await phone.sees('Ready offline');
  await tour(phone, ['Drill Library'], ['Delete Embers', 'Delete Embers?']);
  await phone.tap('Cancel');
  await phone.openShow(show);
  await tour(
    phone,
    ['Edit songs and music', 'Rename show', 'Rename show'],
    ['Close', 'Embers'],
    [/^Embers Opener/, 'Embers Opener'],
    ['Rename song', 'Rename song'],
    ['Close', 'Remove music', 'Remove Embers Opener.wav?'],
    ['Close', 'Remove from show', 'Remove Embers Opener?'],
    ['Close', /^Count 1/, 'Count 1 in the music'],
    ['Close', /^Set 2/, 'Tempo from set 2 on'],
  );
  await phone.tap('Close');
  await phone.pick(/^Replace with a rewrite/, [
    opener({ relabel: { T3: 'T4' } }),
  ]);
  await audit(phone, 'What this rewrite changes');
});

test('members and settings meet WCAG AA', async ({ phone, band, show }) => {
  await band.admit({ role: 'student', performerLabel: 'T3' }, { name: 'Theo' });
  await phone.signIn(band.director);
  await phone.sees(show.title);
  await tour(
    phone,
    ['Members', /^Theo/, 'Theo'],
    [/^Linked spot/, 'Link a spot'],
    ['Close', /^Issue a sign-in code/, 'Sign-in code'],
    ['Close', 'Remove from ensemble', 'Remove Theo?'],
    ['Close', 'Back', 'Members'],
    ['New code', 'Make a new invite code?'],
    ['Close', 'Back', 'Settings', 'Settings'],
    [/^Preferences/, 'Preferences'],
    ['Back', /^Views/, 'Views'],
    ['New view', 'Nearest', 'View 2'],
    ['Rename view', 'Rename view'],
    ['Close', 'Delete', 'Delete View 2?'],
  );
});

test('the drill screens meet WCAG AA', async ({ phone, band, show }) => {
  await phone.enter(band.director, show);
  await tour(
    phone,
    [/^Performer/, 'Pick a performer'],
    ['T3', /Embers Opener/, 'Embers'],
    ['My Coordinate Sheet', 'Coordinate Sheet'],
    [/^Set 6/, 'Set 6'],
    ['More', 'More'],
    ['Go to a set', 'Go to a set'],
    [/^Set 4/, 'More', 'Count Follower', 'Count 12 of 12'],
    ['Count 5', 'Back', 'Set 4 · B'],
    ['Field', 'More', 'Loop some sets', 'Loop from which set?'],
    [/^Set 3/, /^Set 4/, 'Field'],
  );
  await phone.fingers.tap((await phone.field.dots()).T3);
  await tour(
    phone,
    ['T3 · Trumpet'],
    ['Coordinate Sheet', 'Counts in set', 'Coordinate Sheet'],
  );
});

test('notes meet WCAG AA', async ({ phone, student, show }) => {
  await phone.enter(student, show, 'Notes', 'Add a note');
  await phone.pick('Library', [await picture('Form.png')]);
  await tour(
    phone,
    ['Photo 1', 'Photo 1'],
    ['Close', 'Draw on the field', 'Diagram'],
  );
  await drawStroke(phone);
  await tour(
    phone,
    ['Done', 'New note'],
    ['Back', 'Leave without saving?'],
    ['Cancel', 'Save note', 'Notes on set 1'],
    ['Edit note', 'Delete note', 'Delete this note?'],
  );
});

test('the offline states meet WCAG AA', async ({ phone, student, show }) => {
  await phone.enter(student, show, 'Notes');
  phone.setNetwork('offline');
  await writeNote(phone, 'Guide left');
  await tour(
    phone,
    ['Back', 'Back', 'Drill Library'],
    ['Settings', /^Account/, 'Sign out', 'Sign out with unsent notes?'],
  );
});

test('a show that is deleted while open says so, and meets WCAG AA', async ({
  phone,
  band,
  student,
  show,
}) => {
  await phone.page.clock.install();
  await phone.enter(student, show, 'Drill Book View');
  await band.director.api.deleteShow(show.id);
  await phone.skipToNextSync();

  await phone.sees('This show has been deleted.');
  await audit(phone, 'Show');
});
