import which from 'which';

/** The headless shell comes first: it opens a browser context much faster, since it has no browser UI. */
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
  process.env.CHROMIUM_PATH ?? EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
if (!executablePath) throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.');

export const launchOptions = {
  executablePath,
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
    '--no-first-run',
  ],
};
