import { Platform } from 'react-native';

// Stands in for react-native-fs, refusing what its native code refuses.

export const DocumentDirectoryPath = '/app/Documents';
export const CachesDirectoryPath = '/app/Caches';

/** Contents by path. */
export const files = new Map<string, string>();
const folders = new Set<string>();

/** What a download of each address gives. With `breaks`, the line drops after the body. */
export const downloads = new Map<string, { status: number; body: string; breaks?: boolean }>();

export function resetFileSystem() {
  for (const collection of [files, folders, downloads]) collection.clear();
  folders.add(DocumentDirectoryPath).add(CachesDirectoryPath);
}

function read(path: string) {
  if (!files.has(path)) throw new Error(`ENOENT: ${path}`);
  return files.get(path)!;
}

function write(path: string, contents: string) {
  if (!folders.has(path.slice(0, path.lastIndexOf('/')))) throw new Error(`ENOENT: ${path}`);
  if (Platform.OS === 'ios' && files.has(path)) throw new Error(`EEXIST: ${path}`);
  files.set(path, contents);
}

export const exists = async (path: string) => files.has(path) || folders.has(path);
export const stat = async (path: string) => ({ size: read(path).length });
export const mkdir = async (path: string) => void folders.add(path);
export const copyFile = async (from: string, to: string) => write(to, read(from));

export async function moveFile(from: string, to: string) {
  write(to, read(from));
  files.delete(from);
}

export async function unlink(path: string) {
  if (!files.delete(path) && !folders.delete(path)) throw new Error(`ENOENT: ${path}`);
  for (const file of files.keys()) if (file.startsWith(`${path}/`)) files.delete(file);
}

export function downloadFile({ fromUrl, toFile }: { fromUrl: string; toFile: string }) {
  const { status, body, breaks } = downloads.get(fromUrl)!;
  if (status === 200) write(toFile, body);
  return {
    promise: breaks
      ? Promise.reject(new Error('unexpected end of stream'))
      : Promise.resolve({ statusCode: status }),
  };
}
