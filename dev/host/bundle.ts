import path from 'node:path';

import Metro from 'metro';

const BROWSER = path.join(__dirname, '../browser');

/** The app as one script for a browser. With `dev`, React's checks and warnings are in it. */
export async function bundleForBrowser({
  dev,
  entry = path.join(BROWSER, 'index.tsx'),
}: {
  dev: boolean;
  entry?: string;
}): Promise<string> {
  const config = await Metro.loadConfig({
    config: path.join(BROWSER, 'metro.config.js'),
  });
  const { code } = await Metro.runBuild(config, {
    entry,
    platform: 'web',
    dev,
    minify: false,
  });
  return code;
}
