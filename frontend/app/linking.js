import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
} from "@react-navigation/native";
import { createURL } from "expo-linking";
import { tidyLinkPath } from "#rules";
import { SERVER_URL } from "@/config/server";

const WEB_BASE = "/app";

const config = {
  initialRouteName: "Tabs",
  screens: {
    Tabs: {
      screens: { Discover: "", MyRides: "my-rides", Profile: "profile" },
    },
    RideDetail: { path: "rides/:id", alias: ["r/:slug"] },
    SignIn: "sign-in",
    PlanRoute: "plan",
    PlanDetails: "plan/details",
  },
};

function stateOf(path, options) {
  const state = getStateFromPath(
    tidyLinkPath(path.replace(/^\/?app(?=[/?]|$)/, "")),
    options,
  );
  // The navigator would put this path, which has lost its base, in the address bar.
  if (state) delete findFocusedRoute(state).path;
  return state;
}

function pathOf(state, options) {
  const { name, params } = findFocusedRoute(state);
  if (name !== "RideDetail") return getPathFromState(state, options);
  return params.id ? `/rides/${params.id}` : `/r/${params.slug}`;
}

/** The web build's addresses, the public link and the app's own scheme all open the same screens. */
export default {
  prefixes: [createURL("/"), SERVER_URL],
  config,
  getStateFromPath: stateOf,
  getPathFromState: (state, options) => WEB_BASE + pathOf(state, options),
};
