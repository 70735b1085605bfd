import { stat } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';

import { LIMITS } from '@core/contract/limits';

import { StorageFullError, type PickedFile } from './device';
import { failedOnFullDisk } from './fullDisk';

async function choose(): Promise<DocumentPickerResponse[]> {
  try {
    // Neither system has a type for .3da or .snc, so a narrower filter would gray them out.
    return await pick({ type: types.allFiles, allowMultiSelection: true });
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return [];
    }
    throw new Error('Your files could not be opened. Try again.', {
      cause: error,
    });
  }
}

/** An Android address ends like `primary%3ADownload%2FOpener.3da`. */
const nameIn = (uri: string) => decodeURIComponent(uri).replace(/^.*[/:]/, '');

/**
 * Uploads go from a copy in the system's cache. iOS soon deletes what it lends,
 * and Android misjudges the length of a file that streams from a cloud drive.
 */
async function keep(document: DocumentPickerResponse): Promise<PickedFile> {
  const { uri, size } = document;
  const name = document.name ?? nameIn(uri);
  if (size !== null && size > LIMITS.uploadBytes) {
    // It will be refused for its size, so it is not worth the space.
    return { uri, name, sizeBytes: size };
  }

  // Each call makes a folder of its own.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw (await failedOnFullDisk(copy.copyError))
      ? new StorageFullError()
      : new Error(
          `“${name}” is empty or could not be opened. Save it to this phone and try again.`,
        );
  }
  const { size: sizeBytes } = await stat(copy.localUri);
  return { uri: copy.localUri, name, sizeBytes };
}

export async function pickFiles(): Promise<PickedFile[]> {
  return Promise.all((await choose()).map(keep));
}
