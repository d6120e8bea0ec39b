import { contactOf } from "../scripts/region/places/contactTags.js";

test.each([
  ["+44 1624 555010", "+44 1624 555010"],
  ["+44 (0)1624 555010", "+44 1624 555010"],
  ["(717) 555–0100", "(717) 555-0100"],
  ["+376 555 000;+376 555 001", "+376 555 000"],
  ["01624 555010 / 07624 555011", "01624 555010"],
  ["05551 / 55501", "05551 / 55501"],
  ["01624 555010 07624 555011", null],
  ["**21*5550100#", null],
  ["none", null],
])("phone=%s gives %s", (phone, kept) =>
  expect(contactOf({ phone }).phone).toBe(kept),
);

test.each([
  ["http://example.com/menu?day=1", "http://example.com/menu?day=1"],
  ["www.example.com", "https://www.example.com/"],
  ["ftp://example.com;HTTPS://Example.org", "https://example.org/"],
  ['https://example.com/"><b>', "https://example.com/%22%3E%3Cb%3E"],
  ["javascript:alert(1)//example.com", null],
  ["java\tscript:alert(1)", null],
  ["cook@example.com", null],
  ["https://example.com@example.org", null],
  ["http://192.168.0.1/reset", null],
  ["http://printer.local", null],
  ["no", null],
])("website=%s gives %s", (website, kept) =>
  expect(contactOf({ website }).website).toBe(kept),
);
