import { routeSchema } from "#rules";

export const route = { body: routeSchema };
