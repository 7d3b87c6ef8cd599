import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import type { Device } from '../device';
import type { PickedFile } from '../storage';
import { locate, safeFileName } from './paths';

async function fromGallery({ uri, fileName, type }: Asset): Promise<PickedFile> {
  if (!uri) throw new Error('The gallery could not hand the photo over');
  // On iOS the picker calls a JPEG `image/jpg`.
  const mime = !type || type === 'image/jpg' ? 'image/jpeg' : type;
  return { ...(await locate(uri)), name: fileName ?? 'photo.jpg', mime };
}

export const pickPhotos: Device['pickPhotos'] = async ({ multiple }) => {
  const { assets, errorCode, errorMessage } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: multiple ? 0 : 1,
    quality: 0.9,
    assetRepresentationMode: 'compatible',
  });
  if (errorCode) throw new Error(errorMessage ?? errorCode);
  return Promise.all((assets ?? []).map(fromGallery));
};

/** A picked document may live in another app or in a cloud, and is readable only for a while. */
async function copyIntoCache({ uri, name, type }: DocumentPickerResponse): Promise<PickedFile> {
  const fileName = name ?? 'document';
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: safeFileName(fileName) }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);
  const mime = type ?? 'application/octet-stream';
  return { ...(await locate(copy.localUri)), name: fileName, mime };
}

async function pickFiles(type: string[], allowMultiSelection: boolean) {
  try {
    const documents = await pick({ type, allowMultiSelection });
    return await Promise.all(documents.map(copyIntoCache));
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
    throw error;
  }
}

export const pickDocuments: Device['pickDocuments'] = ({ multiple }) =>
  pickFiles([types.pdf, types.images], multiple);

export const pickSpreadsheet = () => pickFiles([types.csv, types.plainText].flat(), false);
