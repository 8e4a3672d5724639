import { File } from 'expo-file-system';

/** Reads a temporary file that a native module wrote, then deletes it. */
export async function consumeFile(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    if (file.exists) file.delete();
  }
}
