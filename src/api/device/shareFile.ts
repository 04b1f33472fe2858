import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';
import type { OutgoingFile, ShareOutcome } from '../services';

// react-native-share's FileProvider exposes the cache directory, and no backup includes it.
const SHARED_DIRECTORY = `${Dirs.CacheDir}/shared`;

/**
 * Deletes the last shared file, which can hold coordinates. It runs at start-up and before the next share,
 * because the receiving app may still read the file after the share sheet has closed.
 */
export async function deleteSharedFiles(): Promise<void> {
  if (await FileSystem.exists(SHARED_DIRECTORY)) {
    await FileSystem.unlink(SHARED_DIRECTORY);
  }
}

export async function shareFile(file: OutgoingFile): Promise<ShareOutcome> {
  await deleteSharedFiles();
  await FileSystem.mkdir(SHARED_DIRECTORY);
  const path = `${SHARED_DIRECTORY}/${file.name}`;
  await FileSystem.writeFile(path, file.content, file.encoding);
  const { success } = await Share.open({
    // Both platforms parse this as a URL, so an unescaped "#", "?" or "%" would name another file.
    url: `file://${path.split('/').map(encodeURIComponent).join('/')}`,
    type: file.mimeType,
    failOnCancel: false,
  });
  // Android reports most completed shares as cancelled, so its result carries no information.
  if (Platform.OS === 'android') {
    return 'unknown';
  }
  return success ? 'shared' : 'cancelled';
}
