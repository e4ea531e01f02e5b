// `npm run test:cluster` runs the slow tests: faults, several servers, S3, Janus, coturn and the package.
import { runSteps } from "./steps";

await runSteps([
  { name: "web", command: () => ["bun", "scripts/build-web.ts"] },
  {
    name: "cluster",
    after: "web",
    alone: true,
    programs: ["postgres", "chromium", "janus", "coturn", "iproute", "nftables", "seaweedfs", "caddy"],
    command: (args) => ["bun", "test", "--timeout=120000", ...(args.length > 0 ? args : [".cluster.test.ts"])],
  },
]);
