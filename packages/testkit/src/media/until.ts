const POLL_MS = 25;
const PATIENCE_MS = 25_000;

/** Waits for `read` to give something truthy. */
export async function until<Value>(read: () => Value | Promise<Value>): Promise<NonNullable<Value>> {
  const deadline = performance.now() + PATIENCE_MS;
  while (performance.now() < deadline) {
    const value = await read();
    if (value) return value;
    await Bun.sleep(POLL_MS);
  }
  throw new Error(`Timed out waiting for ${read.toString()}`);
}
