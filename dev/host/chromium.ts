import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** How Playwright starts the Chromium that is installed: the one at CHROMIUM_PATH, or on the PATH. */
export function chromiumLaunchOptions() {
  const { CHROMIUM_PATH }: NodeJS.Dict<string> = process.env;
  const executablePath =
    CHROMIUM_PATH ||
    NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      'Chromium was not found. Install it, or set CHROMIUM_PATH.',
    );
  }
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
};
