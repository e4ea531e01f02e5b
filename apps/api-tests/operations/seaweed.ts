import { join } from "node:path";
import { findProgram } from "@partners/api/system/programs";
import { eventually } from "@partners/testkit/mail";
import { freePort, scratchFolder } from "@partners/testkit/process";

/** SeaweedFS on loopback with one private bucket, and the settings that name it. */
export async function startSeaweed() {
  const folder = scratchFolder();
  const credentials = { accessKey: "partners", secretKey: crypto.randomUUID() };
  const identities = [{ name: "partners", credentials: [credentials], actions: ["Admin", "Read", "Write", "List"] }];
  await Bun.write(join(folder.path, "s3.json"), JSON.stringify({ identities }));
  const ports = {};
  for (const part of ["master", "volume", "filer", "s3"]) {
    for (const port of [`${part}.port`, `${part}.port.grpc`]) ports[port] = await freePort();
  }
  const options = [
    ..."server -s3 -s3.config=s3.json -dir=. -ip=127.0.0.1 -ip.bind=127.0.0.1".split(" "),
    ..."-master.volumeSizeLimitMB=64 -volume.max=30 -master.telemetry=false -s3.port.iceberg=0".split(" "),
    ...Object.entries<string>(ports).map(([name, port]) => `-${name}=${port}`),
  ];
  const weed = Bun.spawn([findProgram("seaweedfs"), ...options], {
    cwd: folder.path,
    stdio: ["ignore", "ignore", "ignore"],
  });
  const stop = async () => {
    weed.kill("SIGKILL");
    await weed.exited;
    folder[Symbol.dispose]();
  };
  const endpoint = `http://127.0.0.1:${ports["s3.port"]}`;
  const bucket = new Bun.S3Client({
    endpoint,
    bucket: "files",
    accessKeyId: "partners",
    secretAccessKey: credentials.secretKey,
  });
  const isUp = async () => {
    await fetch(`http://127.0.0.1:${ports["filer.port"]}/buckets/files/`, { method: "POST" });
    await bucket.write("probe", "x".repeat(4096));
    await bucket.delete("probe");
    return true;
  };
  await eventually("SeaweedFS", () => isUp().catch(() => false)).catch(async (error) => {
    await stop();
    throw error;
  });
  return {
    keys: async () => ((await bucket.list()).contents ?? []).map(({ key }) => key),
    environment: {
      S3_URL: `${endpoint}/files`,
      S3_ACCESS_KEY_ID: "partners",
      S3_SECRET_ACCESS_KEY: credentials.secretKey,
    },
    [Symbol.asyncDispose]: stop,
  };
}
