const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');

// `npm run build` cuts the icon font and its name table down to the icons in use.
const iconFolder = process.env.FLASHCARD_ICON_SUBSET;
config.resolver.resolveRequest = (context, name, platform) => {
  const isIconData = iconFolder && /\/MaterialDesignIcons\.(json|ttf)$/.test(name);
  const target = isIconData ? path.join(iconFolder, path.basename(name)) : name;
  return context.resolveRequest(context, target, platform);
};

module.exports = config;
