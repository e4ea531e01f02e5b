/** Bytes under keys such as `images/ID.jpg`. It knows nothing of who may read them. */
export interface Storage {
  /** Resolves once the bytes are durable. If the source throws, nothing is kept. */
  write(key: string, source: AsyncIterable<Uint8Array> | Uint8Array): Promise<void>;
  /** A body for a response, read as it is sent. `end` is exclusive. */
  read(key: string, range?: { start: number; end: number }): Promise<Blob | ReadableStream | undefined>;
  remove(key: string): Promise<void>;
  keys(): AsyncIterable<string>;
  /** Drops what writes left behind when their process was killed. */
  clearUnfinished?(olderThan: Date): Promise<void>;
}
