import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";

/** A self-signed certificate for 127.0.0.1, made in `dir` by openssl. */
export default function makeCertificate(dir) {
  const [keyFile, certFile] = ["key.pem", "cert.pem"].map((name) =>
    path.join(dir, name),
  );
  const request =
    "req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes -days 2 -subj /CN=test -addext subjectAltName=IP:127.0.0.1";
  execFileSync(
    "openssl",
    [...request.split(" "), "-keyout", keyFile, "-out", certFile],
    { stdio: "pipe" },
  );
  return {
    keyFile,
    certFile,
    key: readFileSync(keyFile),
    cert: readFileSync(certFile),
  };
}
