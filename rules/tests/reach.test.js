import { privateLinkWarning, reachOfUrl } from "#rules";

const HOSTS = {
  machine: "localhost rides.localhost 127.0.0.1 127.9.8.7 [::1]",
  network:
    "clubpc club.local rides.home.arpa 10.0.0.1 192.168.1.20 172.16.0.1 172.31.255.1 169.254.3.4 100.64.0.1 100.127.0.1 [fd12::1] [fe80::1]",
  internet:
    "rides.example.org localhost.example.org 127.0.0.1.example.org 10.example.org local.example 110.0.0.1 172.15.0.1 172.32.0.1 192.169.0.1 100.63.0.1 100.128.0.1 [2001:db8::1] [fd::1]",
};

test.each(Object.entries(HOSTS))("hosts with the reach %s", (reach, hosts) => {
  for (const host of hosts.split(" ")) {
    for (const url of [`https://${host}`, `http://${host}:4000/r/a.local`])
      expect([url, reachOfUrl(url)]).toEqual([url, reach]);
  }
});

test("only a private link is warned of", () => {
  expect(privateLinkWarning("https://rides.example.org/r/a")).toBeNull();
  expect(privateLinkWarning("http://127.0.0.1/r/a").title).toMatch("computer");
  expect(privateLinkWarning("http://10.0.0.1/r/a").title).toMatch("network");
});
