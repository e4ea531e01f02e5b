import { expect, test } from "bun:test";
import { isIsolated, runIsolated, setUpNetwork } from "@partners/testkit/media/namespace";

/** Runs the file at `path` again in a network namespace of its own, where `declareTests` takes effect. */
export function isolated(path: string, declareTests: () => void) {
  if (isIsolated()) {
    setUpNetwork();
    return declareTests();
  }
  test("passes in a network namespace", async () => {
    expect(await runIsolated(["test", "--timeout=60000", path])).toBe(0);
  }, 400_000);
}
