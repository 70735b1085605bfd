import { randomUUID } from 'node:crypto';

import {
  expect,
  type CDPSession,
  type Locator,
  type Page,
} from '@playwright/test';

import type { FailureMode } from '@dev/api/devApi';
import { TEST_PASSWORD, type NamedBytes } from '@dev/demo/people';
import type { Host } from '@dev/host/host';

import { Field } from './Field';
import { Fingers } from './Fingers';

/** A string must match whole. */
type Words = string | RegExp;

const CONTROL_ROLES = ['button', 'radio', 'switch', 'link'] as const;

/** A space stands for any, since the app also breaks lines and binds figures with no-break spaces. */
const whole = (text: string) =>
  new RegExp(
    `^${text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&').replace(/ /g, '\\s+')}$`,
  );

const textIn = (part: Locator, words: Words) =>
  part
    .getByText(typeof words === 'string' ? whole(words) : words)
    .filter({ visible: true });

/** Asserts that a part of the screen shows each of these texts. */
export async function shows(part: Locator, ...texts: Words[]) {
  for (const text of texts) {
    await expect(textIn(part, text).first()).toBeVisible();
  }
}

/** The app on one phone, with storage of its own. */
export class Phone {
  /** The open tray, or else the screen. */
  readonly front: Locator;
  readonly fingers: Fingers;
  readonly field: Field;

  private constructor(
    readonly page: Page,
    private readonly host: Host,
    private readonly devTools: CDPSession,
    private readonly id: string,
  ) {
    this.front = page.locator('[aria-modal], body:not(:has([aria-modal]))');
    this.fingers = new Fingers(page, devTools);
    this.field = new Field(page);
  }

  static async on(page: Page, host: Host) {
    const id = randomUUID();
    await page.setExtraHTTPHeaders({ 'x-phone': id });
    return new Phone(page, host, await page.context().newCDPSession(page), id);
  }

  control = (name: Words) =>
    CONTROL_ROLES.map(role =>
      this.front.getByRole(role, { name, exact: true }),
    ).reduce((any, next) => any.or(next));

  input = (label: Words) =>
    this.front.getByRole('textbox', { name: label, exact: true });

  part = (testId: string) =>
    this.front.getByTestId(testId).filter({ visible: true });

  text = (words: Words) => textIn(this.front, words);

  sees = (...texts: Words[]) => shows(this.front, ...texts);

  isOn = (title: Words) =>
    expect(this.front.getByRole('heading').first()).toHaveText(title);

  /** Asserts where Field View's timeline stands. */
  isAt = (place: Words) =>
    expect(this.page.getByRole('slider', { name: 'Timeline' })).toHaveAttribute(
      'aria-valuetext',
      place,
    );

  /** Taps these controls, one after another. */
  async tap(...names: Words[]) {
    for (const name of names) {
      await this.control(name).tap();
    }
  }

  async fill(textByLabel: Record<string, string>) {
    for (const [label, text] of Object.entries(textByLabel)) {
      await this.input(label).fill(text);
    }
  }

  /** Taps a control that opens a picker, and picks these files or the one at this path. */
  async pick(name: Words, files: NamedBytes[] | string) {
    const [picker] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tap(name),
    ]);
    await picker.setFiles(
      typeof files === 'string'
        ? files
        : files.map(file => ({
            name: file.name,
            mimeType: '',
            buffer: Buffer.from(file.bytes),
          })),
    );
  }

  /** Starts the app, closing it first if it is running. */
  async launch(query = '') {
    await this.page.goto(`${this.host.url}/${query}`);
  }

  async signIn({ email, password }) {
    if (this.page.url() === 'about:blank') {
      await this.launch();
    }
    await this.fill({ Email: email, Password: password });
    await this.tap('Sign in');
  }

  async signUp(name: string) {
    await this.tap('Create an account');
    await this.fill({
      Name: name,
      Email: `${randomUUID()}@example.com`,
      Password: TEST_PASSWORD,
    });
    await this.tap('Sign up');
  }

  /** From the library to Show Home, once the show has downloaded. */
  async openShow({ title }) {
    await this.tap(new RegExp(`^${title} .*Ready offline`));
  }

  /** Signs in, opens a show, and taps on from Show Home. */
  async enter(person, show, ...taps: Words[]) {
    await this.signIn(person);
    await this.openShow(show);
    await this.tap(...taps);
  }

  async goToSet(number: number) {
    await this.tap('More', 'Go to a set', new RegExp(`^Set ${number}\\b`));
    await expect(this.page.locator('[aria-modal]')).toHaveCount(0);
  }

  /** Sets the API's failure switch for this phone alone. */
  setNetwork(mode: FailureMode) {
    this.host.api.fail(mode, ({ headers }) => headers['x-phone'] === this.id);
  }

  async limitUploads(bytesPerSecond: number | null) {
    await this.devTools.send('Network.enable');
    await this.devTools.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput: bytesPerSecond ?? -1,
    });
  }

  /** Like `stopClock`, it needs `page.clock` installed before the launch. */
  skipToNextSync = () => this.page.clock.fastForward(60_000);

  /** From now on, time passes only by `page.clock`. */
  async stopClock() {
    await this.page.clock.pauseAt(
      (await this.page.evaluate(() => Date.now())) + 60_000,
    );
  }
}
