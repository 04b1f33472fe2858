import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  pick,
  releaseSecureAccess,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { FileSystem } from 'react-native-file-access';
import type { PickedFile } from '../services';

async function pickDocument(): Promise<DocumentPickerResponse | null> {
  try {
    const [response] = await pick({
      // "open" reads the file where it is; "import" would leave a copy in the app on iOS.
      mode: 'open',
      // Android's mail and messaging apps often store JSON as application/octet-stream.
      type: Platform.OS === 'ios' ? types.json : types.allFiles,
    });
    return response;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

async function readDocument(uri: string): Promise<string> {
  try {
    return await FileSystem.readFile(uri);
  } finally {
    await releaseSecureAccess([uri]);
  }
}

export async function pickFile(): Promise<PickedFile | null> {
  const response = await pickDocument();
  if (!response) {
    return null;
  }
  // iOS revokes access after the first read, so its result is kept.
  let textPromise: Promise<string> | undefined;
  const readText = (): Promise<string> => (textPromise ??= readDocument(response.uri));
  // An Android document provider need not know the size; the text's length is a lower bound for it.
  return { name: response.name ?? '', sizeBytes: response.size ?? (await readText()).length, readText };
}
