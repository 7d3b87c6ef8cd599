import type { Device } from '../device';
import type { PickedFile } from '../storage';
import { toPickedFile } from './pickedFiles';

const PHOTOS = 'image/jpeg,image/png,image/webp,.heic,.heif';

function pickFiles(accept: string, multiple: boolean) {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, multiple, hidden: true });
  // Safari may drop the events of an input that is not in the page.
  document.body.append(input);

  return new Promise<PickedFile[]>(resolve => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [], toPickedFile)));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

export const pickPhotos: Device['pickPhotos'] = ({ multiple }) => pickFiles(PHOTOS, multiple);

export const pickDocuments: Device['pickDocuments'] = ({ multiple }) =>
  pickFiles(`application/pdf,${PHOTOS}`, multiple);

export const pickSpreadsheet = () => pickFiles('text/csv,.csv,.tsv,.txt', false);
