export const OPERATIONS = {};

export const REPLIES = {};
