import { afterAll, setDefaultTimeout } from "bun:test";
import { startTestServer, type TestServer } from "./server";

/** A server for one test file, stopped after its last test. */
export async function serverForFile(settings?: Record<string, string>): Promise<TestServer> {
  setDefaultTimeout(60_000);
  const server = await startTestServer(settings);
  afterAll(() => server.stop());
  return server;
}
