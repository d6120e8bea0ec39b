export const USES = ["db", "clock", "config", "mailer", "logger", "rides"];

export default function createReportsService() {
  return {};
}
