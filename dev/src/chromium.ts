import which from 'which';

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true };
export const DESKTOP = { viewport: { width: 1440, height: 900 }, hasTouch: false };

function findChromium() {
  const found = [process.env.CHROMIUM_PATH, 'chromium', 'chromium-browser', 'google-chrome']
    .map(name => name && which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!found) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return found;
}

export const launchOptions = (...args: string[]) => ({
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic', ...args],
});
