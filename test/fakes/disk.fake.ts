import type {
  DocumentPath,
  FileStore,
  FileUri,
} from "../../lib/storage/fileStore";
import type { KeyValueStore } from "../../lib/storage/keyValueStore";

/** Android's AsyncStorage cannot read a larger row. */
const MAXIMUM_ROW_LENGTH = 2_000_000;

/** The files and records of one phone. They persist across launches of the app. */
export class FakeDisk {
  files = new Map<string, Uint8Array>();
  records = new Map<string, string>();
  documentsUri: FileUri = "file:///documents/";
  /** Decides, from its path or key, whether a write fails for lack of space. */
  isFullFor: ((target: string) => boolean) | null = null;
  /** Whether a rejected `setItem` still takes effect, as on iOS. */
  persistsRejectedWrites = false;
  /** The app is killed instead of making the mutation after this many. */
  remainingMutationCount = Infinity;
  mutationCount = 0;
  private processId = 0;
  private temporaryFileCount = 0;

  createTemporaryFile(bytes: Uint8Array, fileName = "image.jpg") {
    const uri: FileUri = `file:///cache/${this.temporaryFileCount++}/${fileName}`;
    this.files.set(uri, bytes);
    return uri;
  }

  /** Does what the phone's file store does when a process starts. */
  deleteTemporaryFiles() {
    this.files = new Map(
      [...this.files].filter(([uri]) => uri.startsWith(this.documentsUri)),
    );
  }

  readFile(uri: string) {
    const bytes = this.files.get(uri);
    if (!bytes) throw new Error(`ENOENT: ${uri}`);
    return bytes;
  }

  getFile(path: string | null) {
    return this.files.get(`${this.documentsUri}${path}`);
  }

  moveDocumentsDirectory(documentsUri: FileUri) {
    this.files = new Map(
      [...this.files].map(([uri, bytes]) => [
        uri.replace(this.documentsUri, documentsUri),
        bytes,
      ]),
    );
    this.documentsUri = documentsUri;
  }

  /** Ends the running process, whose operations then never settle. */
  killProcess() {
    this.processId++;
  }

  startProcess(): { fileStore: FileStore; keyValueStore: KeyValueStore } {
    this.killProcess();
    const { processId } = this;
    this.remainingMutationCount = Infinity;

    const runOperation = async <Result>(operation: () => Result) =>
      processId === this.processId ? operation() : new Promise<never>(() => {});

    const runMutation = async <Result>(
      mutation: () => Result,
      writeTarget?: string,
    ) => {
      if (processId === this.processId && this.remainingMutationCount-- === 0)
        this.killProcess();
      return runOperation(() => {
        if (writeTarget && this.isFullFor?.(writeTarget))
          throw new Error(`ENOSPC: ${writeTarget}`);
        this.mutationCount++;
        return mutation();
      });
    };

    const resolveUri = (path: string): FileUri => `${this.documentsUri}${path}`;

    const readRow = (key: string) => {
      const value = this.records.get(key) ?? null;
      if (value && value.length > MAXIMUM_ROW_LENGTH)
        throw new Error(`Row too big: ${key}`);
      return value;
    };

    return {
      fileStore: {
        resolveUri,
        readBytes: (uri) => runOperation(() => this.readFile(uri)),
        getByteCount: (uri) => this.files.get(uri)?.length ?? null,
        writeBytes: (path, bytes) =>
          runMutation(
            () => void this.files.set(resolveUri(path), bytes),
            path,
          ).catch((error) => {
            // A failed write is not atomic.
            if (bytes.length > 0)
              this.files.set(resolveUri(path), bytes.slice(0, 1));
            throw error;
          }),
        copyToTemporaryFile: (uri, fileName) =>
          runMutation(
            () => this.createTemporaryFile(this.readFile(uri), fileName),
            `cache/${fileName}`,
          ),
        writeTemporaryFile: (bytes, fileName) =>
          runMutation(
            () => this.createTemporaryFile(bytes, fileName),
            `cache/${fileName}`,
          ),
        moveFile: (uri, path) =>
          runMutation(
            () =>
              void this.files
                .set(resolveUri(path), this.readFile(uri))
                .delete(uri),
          ),
        deleteFile: (uri) => runMutation(() => void this.files.delete(uri)),
        listPaths: (directoryPath) =>
          runOperation(() =>
            [...this.files.keys()]
              .filter((uri) => uri.startsWith(resolveUri(`${directoryPath}/`)))
              .map(
                (uri) => uri.slice(this.documentsUri.length) as DocumentPath,
              ),
          ),
        getAvailableByteCount: () => (this.isFullFor ? 0 : 64e9),
      },
      keyValueStore: {
        multiGet: (keys) =>
          runOperation(() => keys.map((key) => [key, readRow(key)] as const)),
        getAllKeys: () => runOperation(() => [...this.records.keys()]),
        setItem: (key, value) =>
          runMutation(() => {
            const isFull = this.isFullFor?.(key);
            if (!isFull || this.persistsRejectedWrites)
              this.records.set(key, value);
            if (isFull) throw new Error(`ENOSPC: ${key}`);
          }),
        multiRemove: (keys) =>
          runMutation(() => {
            keys.forEach((key) => this.records.delete(key));
          }),
      },
    };
  }
}
