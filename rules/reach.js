const ipv4 = (start) => new RegExp(`^(?=(\\d+\\.){3}\\d+$)(${start})\\.`);

const HOSTS = {
  machine: [/(^|\.)localhost$/, ipv4("127"), /^\[::1\]$/],
  network: [
    // A name with no dot, or with an ending that the internet does not resolve.
    /^[\w-]+$|\.(local|lan|internal|home\.arpa)$/,
    ipv4("10|192\\.168|172\\.(1[6-9]|2\\d|3[01])|169\\.254"),
    // 100.64.0.0/10, which VPNs such as Tailscale hand out.
    ipv4("100\\.(6[4-9]|[7-9]\\d|1[01]\\d|12[0-7])"),
    /^\[(f[cd][\da-f]{2}|fe[89ab][\da-f]):/,
  ],
};

const WHO_CAN_OPEN = {
  machine: "This link opens only on the computer that runs the server",
  network: "This link opens only on the server's own network",
};

/**
 * From where a web address can be opened. `url` is written as `new URL` writes it.
 *
 * @returns {"machine" | "network" | "internet"}
 */
export function reachOfUrl(url) {
  const host = /\/\/(\[.*?\]|[^:/?#]*)/.exec(url)?.[1] ?? "";
  const has = (reach) => HOSTS[reach].some((pattern) => pattern.test(host));
  return Object.keys(HOSTS).find(has) ?? "internet";
}

/** `{title, text}` for whoever shares a link that not everyone can open, or else null. */
export function privateLinkWarning(url) {
  const title = WHO_CAN_OPEN[reachOfUrl(url)];
  const text =
    "To let anyone open it, see “Going online” in the server's README.";
  return title ? { title, text } : null;
}
