import { useDevice, type OutgoingFile } from '../device';
import { onServer } from '../sync/images';

/** Shares or downloads the file behind one of the server's signed links. */
export function useShareFile() {
  const device = useDevice();
  return (file: OutgoingFile) =>
    device.shareFile({ ...file, url: onServer(device.serverUrl, file.url) });
}
