import { browserSuite } from "./browser-suite";

browserSuite(
  () => ({ host: "127.0.0.1" }),
  (stage) => process.kill(stage.media.processIds()[0], "SIGKILL"),
);
