// Stands in for react-native-fs, with the stricter of the two platforms' behaviours.
const files = new Map<string, Buffer>();
const directories = new Set<string>();

function isWithin(candidatePath: string, path: string): boolean {
  return candidatePath === path || candidatePath.startsWith(`${path}/`);
}

function getFile(path: string): Buffer {
  const content = files.get(path);
  if (!content) throw new Error(`ENOENT: ${path}`);
  return content;
}

function hasPath(path: string): boolean {
  return [...files.keys(), ...directories].some(candidatePath => isWithin(candidatePath, path));
}

export const memoryFileSystem = {
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/private',
  LibraryDirectoryPath: '/private',
  files,

  reset() {
    files.clear();
    directories.clear();
    jest.restoreAllMocks();
  },
  exists: async (path: string) => hasPath(path),
  mkdir: async (path: string) => void directories.add(path),
  readFile: async (path: string) => getFile(path).toString('base64'),

  async writeFile(path: string, base64: string) {
    if (!directories.has(path.slice(0, path.lastIndexOf('/')))) throw new Error(`ENOENT: ${path}`);
    files.set(path, Buffer.from(base64, 'base64'));
  },
  async appendFile(path: string, base64: string) {
    files.set(path, Buffer.concat([getFile(path), Buffer.from(base64, 'base64')]));
  },
  async moveFile(sourcePath: string, destinationPath: string) {
    if (files.has(destinationPath)) throw new Error(`EEXIST: ${destinationPath}`);
    files.set(destinationPath, getFile(sourcePath));
    files.delete(sourcePath);
  },
  async unlink(path: string) {
    if (!hasPath(path)) throw new Error(`ENOENT: ${path}`);
    for (const collection of [files, directories]) {
      for (const candidatePath of collection.keys())
        if (isWithin(candidatePath, path)) collection.delete(candidatePath);
    }
  },
};
