import { stat } from '@dr.pogodin/react-native-fs';

export const uriOfPath = (path: string) =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

/**
 * The libraries name a file as `/path`, `file:/path` or `file:///encoded%20path`, by system.
 * react-native-fs understands only the first.
 */
export const pathOf = (location: string) =>
  location.startsWith('file:') ? decodeURIComponent(location.replace(/^file:\/+/, '/')) : location;

export async function locate(location: string) {
  const path = pathOf(location);
  const { size } = await stat(path);
  return { uri: uriOfPath(path), size };
}

/** A name such as "Invoice 10/2026.pdf" must not become a folder. */
export const safeFileName = (name: string) => name.replace(/[/\\:\r\n]|^\./g, '-');
