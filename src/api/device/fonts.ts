import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import { createId } from '../createId';
import type { FontFileName } from '../services';

/** Reads a font that the native project bundles for the interface. */
export async function readFontBase64(fileName: FontFileName): Promise<string> {
  if (Platform.OS === 'ios') {
    return FileSystem.readFile(`${Dirs.MainBundleDir}/${fileName}`, 'base64');
  }
  // An Android asset is inside the APK and has no path.
  const copyPath = `${Dirs.CacheDir}/${createId()}.ttf`;
  await FileSystem.cpAsset(`fonts/${fileName}`, copyPath);
  try {
    return await FileSystem.readFile(copyPath, 'base64');
  } finally {
    await FileSystem.unlink(copyPath);
  }
}
