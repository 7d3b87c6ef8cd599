import type { PickedFile } from '../storage';

const filesByUri = new Map<string, File>();

/** Windows and Linux often know no type for an iPhone's photos. */
const mimeOf = ({ type, name }: File) =>
  type || (/\.hei[cf]$/i.test(name) ? 'image/heic' : 'application/octet-stream');

export function toPickedFile(file: File): PickedFile {
  const uri = URL.createObjectURL(file);
  filesByUri.set(uri, file);
  return { uri, name: file.name, mime: mimeOf(file), size: file.size };
}

export function bytesOf({ uri, name }: PickedFile) {
  const file = filesByUri.get(uri);
  if (!file) throw new Error(`${name} was not picked in this tab`);
  return file.arrayBuffer();
}
