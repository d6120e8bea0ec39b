import winston from "winston";

const { combine, json, timestamp } = winston.format;

/** One JSON object a line, on stderr. */
export default function createLogger({ logLevel }) {
  return winston.createLogger({
    level: logLevel,
    format: combine(timestamp(), json()),
    transports: [new winston.transports.Stream({ stream: process.stderr })],
  });
}
