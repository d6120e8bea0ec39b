const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(module.path);

// The web build puts a font and glyph map of only the icons in use in this folder.
const iconDir = process.env.ICON_DIR;

if (iconDir) {
  config.resolver.resolveRequest = (context, name, platform) =>
    context.resolveRequest(
      context,
      /\/Ionicons\.(ttf|json)$/.test(name)
        ? path.join(iconDir, path.basename(name))
        : name,
      platform,
    );
}

module.exports = config;
