import {
  character,
  listOf,
  number,
  plan,
  shape,
  text,
  time,
  whole,
} from "../../lib/replyShapes.js";

export const OPERATIONS = {
  "GET /me/routes": ["Your saved routes, the latest first", "SavedRoutes"],
  "POST /me/routes": [
    "Save a plan under a name",
    "SavedRoute",
    { status: 201 },
  ],
  "GET /me/routes/{id}": [
    "A saved route, with its line and a plan that keeps to it",
    "WholeSavedRoute",
  ],
  "PUT /me/routes/{id}": [
    "Replace a saved route's name, plan or both. A stale `revision` is a 409",
    "SavedRoute",
  ],
  "DELETE /me/routes/{id}": ["Remove a saved route", "Done"],
  "GET /me/routes/{id}/route.gpx": [
    "A saved route's track and stops",
    "application/gpx+xml",
  ],
};

const savedRoute = shape({
  id: text,
  name: text,
  plan,
  distanceMeters: whole.optional(),
  durationSeconds: whole.optional(),
  bendShare: number.optional(),
  character: character.optional(),
  sketch: text
    .optional()
    .description(
      "A rough polyline. Absent, with the figures, where no road was found",
    ),
  revision: whole,
  createdAt: time,
  updatedAt: time,
});

export const REPLIES = {
  SavedRoute: savedRoute,
  WholeSavedRoute: savedRoute.keys({ polyline: text.allow(null).required() }),
  SavedRoutes: shape({ routes: listOf(savedRoute) }),
};
