import type { Device } from '../device';

export const shareFile: Device['shareFile'] = async ({ url, name }) => {
  // A browser ignores `download` for another origin. The file then opens beside the app.
  const link = document.createElement('a');
  Object.assign(link, { href: url, download: name, target: '_blank' });
  link.click();
};

export const openInBrowser: Device['openInBrowser'] = async url => {
  const tab = window.open();
  if (!tab) return window.location.assign(await url);

  tab.opener = null;
  try {
    tab.location.replace(await url);
  } catch (error) {
    tab.close();
    throw error;
  }
};
