import { v4 as newId } from 'uuid';
import type { PickedFile } from '../device';
import { useWorkspace } from './context';

/** Posts a file for the server to read now. It is not queued, and not kept. */
export function useSendFile() {
  const { send, storage } = useWorkspace();
  return async <Result>(path: string, file: PickedFile): Promise<Result> => {
    const key = newId();
    const body = new FormData();
    await storage.viewedFiles.keep(key, file);
    try {
      await storage.viewedFiles.appendTo(body, 'file', { key, name: file.name, mime: file.mime });
      return await send<Result>({ method: 'POST', path, body });
    } finally {
      await storage.viewedFiles.remove(key);
    }
  };
}
