// Runs under Bun, which the server needs, and takes orders from Playwright's Node process.
import { createInterface } from "node:readline";
import { startTestServer } from "@partners/testkit/server";

const server = await startTestServer({ RATE_LIMITS: "off", ...JSON.parse(process.argv[2]) });
const orders = createInterface({ input: process.stdin })[Symbol.asyncIterator]();
const { url, operatorKey, dataDir } = server;
const report = () => process.send?.({ url, operatorKey, dataDir, aheadMs: server.now().getTime() - Date.now() });

async function stayDown() {
  report();
  await orders.next();
}

report();
for await (const order of orders) {
  await (order === "down" ? server.restart(stayDown) : server.advance(Number(order)));
  report();
}
await server.stop();
process.exit(0);
