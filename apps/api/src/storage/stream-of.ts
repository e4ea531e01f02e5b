/** `ReadableStream.from`, which TypeScript's DOM types lack. */
export const streamOf = (source: AsyncIterable<Uint8Array>): ReadableStream<Uint8Array> =>
  (ReadableStream as typeof ReadableStream & { from: typeof streamOf }).from(source);
