// expo-file-system on a real temporary directory.
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { createNativeFunction, fetchFromDevice } from '../appProcess';
import { assertDiskSpace, deviceState } from '../deviceState';

const FileMode = { ReadWrite: 'rw', ReadOnly: 'r', WriteOnly: 'w', Truncate: 'wt' };

const runNative = (implementation) => createNativeFunction(implementation)();

class Entry {
  constructor(base, ...segments) {
    this.path = path.join(fileURLToPath(base.uri ?? base), ...segments);
  }

  get name() {
    return path.basename(this.path);
  }

  get parentDirectory() {
    return createDirectory(path.dirname(this.path));
  }

  getStats() {
    return fs.statSync(this.path, { throwIfNoEntry: false });
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

class Directory extends Entry {
  get uri() {
    return pathToFileURL(path.join(this.path, '/')).href;
  }

  get exists() {
    return this.getStats()?.isDirectory() ?? false;
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error(`Directory "${this.path}" already exists`);
    assertDiskSpace();
    fs.mkdirSync(this.path, { recursive: intermediates });
  }

  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }
}

const createDirectory = (directoryPath) => new Directory(pathToFileURL(directoryPath).href);

class FileHandle {
  offset = 0;

  // As on iOS, no mode creates a missing file.
  constructor(filePath, mode) {
    this.descriptor = fs.openSync(filePath, mode === FileMode.ReadOnly ? 'r' : 'r+');
    if (mode === FileMode.Truncate) fs.ftruncateSync(this.descriptor);
  }

  get size() {
    return fs.fstatSync(this.descriptor).size;
  }

  readBytes(length) {
    const bytes = new Uint8Array(Math.max(0, Math.min(length, this.size - this.offset)));
    this.offset += fs.readSync(this.descriptor, bytes, 0, bytes.length, this.offset);
    return bytes;
  }

  writeBytes(bytes) {
    assertDiskSpace();
    this.offset += fs.writeSync(this.descriptor, bytes, 0, bytes.length, this.offset);
  }

  close() {
    fs.closeSync(this.descriptor);
  }
}

const getDestinationPath = (file, destination, { overwrite = false } = {}) => {
  const target = destination instanceof Directory ? new File(destination, file.name) : destination;
  if (target.exists && !overwrite) throw new Error(`File "${target.path}" already exists`);
  assertDiskSpace();
  return target.path;
};

class File extends Entry {
  get uri() {
    return pathToFileURL(this.path).href;
  }

  get exists() {
    return this.getStats()?.isFile() ?? false;
  }

  get size() {
    return this.getStats()?.size ?? 0;
  }

  create({ intermediates = false, overwrite = false } = {}) {
    assertDiskSpace();
    if (intermediates) fs.mkdirSync(path.dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }

  open(mode = FileMode.ReadWrite) {
    return new FileHandle(this.path, mode);
  }

  write(content) {
    assertDiskSpace();
    fs.writeFileSync(this.path, content);
  }

  base64() {
    return runNative(() => fs.readFileSync(this.path, 'base64'));
  }

  copy(destination, options) {
    return runNative(() =>
      fs.copyFileSync(this.path, getDestinationPath(this, destination, options)),
    );
  }

  move(destination, options) {
    return runNative(() => {
      const destinationPath = getDestinationPath(this, destination, options);
      fs.renameSync(this.path, destinationPath);
      this.path = destinationPath;
    });
  }

  async upload(url, { httpMethod = 'POST', headers, signal, onProgress } = {}) {
    const body = fs.readFileSync(this.path);
    const response = await fetchFromDevice(url, { method: httpMethod, headers, signal, body });
    onProgress?.({ bytesSent: body.length, totalBytes: body.length });
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: await response.text(),
    };
  }
}

const Paths = {
  get document() {
    return createDirectory(deviceState.documentDirectory);
  },
  get cache() {
    return createDirectory(deviceState.cacheDirectory);
  },
  info: (...segments) => {
    const stats = new Entry(...segments).getStats();
    return { exists: Boolean(stats), isDirectory: stats?.isDirectory() ?? null };
  },
};

export const fileSystemFake = {
  Directory,
  File,
  FileMode,
  Paths,
  UploadType: { BINARY_CONTENT: 0 },
};
