import { useRef, useState } from 'react';
import type { PickedFile } from '../../../services/device';
import { useFilePicker, useUpload } from '../../attachments';

/** A receipt that is picked in the form. Nothing is uploaded until the expense is saved. */
export function usePickedReceipt() {
  const upload = useUpload();
  const [file, setFile] = useState<PickedFile>();
  const take = ([picked]: PickedFile[]) => setFile(picked);
  const picker = useFilePicker({ onPicked: take });
  const kept = useRef<{ file: PickedFile; id: string }>(undefined);

  /** Once, also if the expense is refused and saved again. */
  async function keep() {
    if (file && kept.current?.file !== file) {
      kept.current = { file, id: await upload([file], { kind: 'receipt' }) };
    }
    return file && kept.current?.id;
  }

  return { ...picker, file, take, keep, remove: () => setFile(undefined) };
}
