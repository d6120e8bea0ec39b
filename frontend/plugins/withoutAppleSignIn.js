const { withEntitlementsPlist } = require("expo/config-plugins");

/** Expo adds the entitlement whenever expo-apple-authentication is installed, listed or not. */
module.exports = (config) =>
  withEntitlementsPlist(config, (project) => {
    delete project.modResults["com.apple.developer.applesignin"];
    return project;
  });
