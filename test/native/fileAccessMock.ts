// A mock of react-native-file-access that rejects what its Kotlin or Swift source rejects.

export const Dirs = { CacheDir: '/cache', MainBundleDir: '/Dewline.app' };

/** Directories map to null. Android assets have the prefix `asset:`. */
export const entries = new Map();

function readEntry(path) {
  if (!entries.has(path)) {
    throw new Error(`ENOENT: ${path}`);
  }
  return entries.get(path);
}

export const FileSystem = {
  exists: async path => entries.has(path),
  readFile: async (path, encoding = 'utf8') => readEntry(path).toString(encoding),
  async mkdir(path) {
    if (entries.has(path)) {
      throw new Error(`EEXIST: ${path}`);
    }
    entries.set(path, null);
  },
  async writeFile(path, content, encoding = 'utf8') {
    readEntry(path.slice(0, path.lastIndexOf('/')));
    entries.set(path, Buffer.from(content, encoding));
  },
  async cpAsset(assetName, path) {
    entries.set(path, readEntry(`asset:${assetName}`));
  },
  async unlink(path) {
    readEntry(path);
    [...entries.keys()].filter(key => `${key}/`.startsWith(`${path}/`)).forEach(key => entries.delete(key));
  },
};
