export const REMINDER_KINDS = ["remind24h", "remind1h"];
