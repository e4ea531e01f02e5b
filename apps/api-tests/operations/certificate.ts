import { join } from "node:path";

/** The paths of a new self-signed certificate for 127.0.0.1, and of its key. */
export async function makeCertificate(folder) {
  const [cert, key] = ["cert.pem", "key.pem"].map((name) => join(folder, name));
  await Bun.$`openssl req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1 -keyout ${key} -out ${cert}`.quiet();
  return { cert, key };
}
