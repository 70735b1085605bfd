/** The whole app on React Native's own components, which the browser tests replace with the web's. */
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
  within,
} from '@testing-library/react-native';
import { AccessibilityInfo, View } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { PermissionRefusedError } from '@/services/device/device';

import App from '../../App';
import { emptyDisk, mount } from '../services/support/disk';
import { sampleDisk } from '../services/support/sample';

configure({ asyncUtilTimeout: 20_000 });
jest.setTimeout(180_000);

// The test renderer lays nothing out, and this phone has no connection.
Object.assign(View.prototype, { offsetWidth: 366, offsetHeight: 400 });
global.XMLHttpRequest = class {
  open() {}
  abort() {}
  send() {
    setTimeout(() => this.onerror({}));
  }
};

function start(disk) {
  const { tokens, storage, files } = mount(disk);
  const device = {
    tokens,
    records: storage,
    files,
    pickers: { pickPhotos: () => Promise.reject(new PermissionRefusedError()) },
    music: { Output: () => null, open: () => ({ close() {} }) },
    setKeepAwake: jest.fn(),
    openSettings: jest.fn(),
  };
  render(<App device={device} apiUrl="/api" />);
  return device;
}

/** Text outside a Text is harmless in a browser, and an error on a phone. */
const looseText = node =>
  node.type === 'Text'
    ? []
    : node.children.flatMap(child =>
        typeof child === 'string' ? child : looseText(child),
      );

async function press(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
  expect(looseText(screen.root)).toEqual([]);
}

/** On the field that shows, and not on the hidden pages beside it. */
const onField = id =>
  within(screen.getByTestId('field')).getByTestId(id, {
    includeHiddenElements: true,
  });
const drawn = id => screen.getAllByTestId(id, { includeHiddenElements: true });

it('names each mistake in a sign-in beside its field', async () => {
  start(emptyDisk());
  await press('Sign in');
  expect(
    await screen.findByText('Enter an email address, like name@school.edu.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter your password.',
  );
});

it('opens a stored show where it was left, on every drill screen', async () => {
  const device = start(sampleDisk('phone-v1'));
  await press(/^Opener/);
  await press('Drill Book View');
  expect(screen.getByTestId('coordinate')).toHaveTextContent(/Side 1: On 45/);
  expect(screen.getByTestId('step-size')).toHaveTextContent(/4 to 5/);
  expect(onField('dot-mark')).toHaveTextContent('3');
  expect(device.setKeepAwake).toHaveBeenLastCalledWith(true);

  await press('Field');
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: 'Set 3, count 5 of 8',
  });
  expect(onField('own-mark')).toHaveTextContent('T3');

  await press('More');
  await press('Count Follower');
  await press('Next count');
  expect(screen.getByText('Count 6 of 8')).toBeOnTheScreen();

  await press('More');
  await press('Coordinate Sheet');
  expect(screen.getByRole('button', { name: /^Set 3/ })).toHaveTextContent(
    /Side 1: On 45/,
  );
});

it('opens a show after a swipe on its card was cut short', async () => {
  start(sampleDisk('phone-v1'));
  const card = await screen.findByRole('button', { name: /^Opener/ });
  fireEvent(card, 'swipeableOpenStartDrag');
  fireEvent(card, 'touchStart');
  await press(/^Opener/);
  expect(await screen.findByText('Drill Book View')).toBeOnTheScreen();
});

it('ends a scrub where the finger last was', async () => {
  start(sampleDisk('phone-v1'));
  await press(/^Opener/);
  await press('Field View');
  await act(async () =>
    fireGestureHandler(getByGestureTestId('scrub'), [
      { state: State.BEGAN, x: 400 },
      { state: State.FAILED, x: 0 },
    ]),
  );
  const { props } = screen.getByRole('adjustable');
  expect(props['aria-valuenow']).toBeGreaterThan(0);
  expect(props['aria-valuenow']).toBe(props['aria-valuemax']);
});

it('keeps the view switch from taking the whole bar, as Yoga would let it', async () => {
  start(sampleDisk('phone-v1'));
  await press(/^Opener/);
  await press('Drill Book View');
  await press('More');
  await press('Views');
  await press(/Standard layout/, 'radio');
  await press('Back');
  expect(screen.getByRole('radio', { name: 'Field' })).not.toHaveStyle({
    flexGrow: 1,
  });
});

it('keeps a note and links to the settings when the camera is refused', async () => {
  const device = start(sampleDisk('phone-v1'));
  await press(/^Opener/);
  await press('Notes');
  expect(drawn('stroke')).toHaveLength(1);
  await press('Edit note');
  await press('Camera');
  await press('Open settings', 'link');
  expect(device.openSettings).toHaveBeenCalledTimes(1);
  expect(screen.getByDisplayValue('Horn up on 5')).toBeOnTheScreen();
});

it('saves what was typed if the editor is closed from outside', async () => {
  const disk = sampleDisk('phone-v1');
  start(disk);
  await press(/^Opener/);
  await press('Notes');
  await press('Add a note');
  await userEvent.paste(screen.getByLabelText('Note'), 'Cover down');
  screen.unmount();
  await waitFor(() =>
    expect([...disk.records.values()].join()).toContain('Cover down'),
  );
});
