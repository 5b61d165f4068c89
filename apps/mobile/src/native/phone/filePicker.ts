import { errorCodes, isErrorWithCode, keepLocalCopy } from '@react-native-documents/picker';

/** The document picker reports a cancel as an error. */
export async function unlessCancelled<T>(dialog: Promise<T>): Promise<T | null> {
  try {
    return await dialog;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

/** Brings a picked file into a temporary folder of its own, and returns its `file:` URI. */
export async function fetchPickedFile(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);
  return copy.localUri;
}
