import { plan, shape, whole } from "../../lib/replyShapes.js";

export const OPERATIONS = {
  "POST /route/stop": [
    "Add a stop to a plan, and keep its line",
    "PlanWithStop",
  ],
};

export const REPLIES = {
  PlanWithStop: shape({
    plan,
    index: whole.description("Of the new stop among the plan's points"),
  }),
};
