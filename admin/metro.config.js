const path = require("node:path")
const { getDefaultConfig } = require("expo/metro-config")
const { withNativeWind } = require("nativewind/metro")

const config = getDefaultConfig(__dirname)

// Metro's default is one folder for every checkout on the computer.
config.cacheStores = ({ FileStore }) => [
  new FileStore({ root: path.join(__dirname, ".expo", "metro-cache") }),
]

// Terser's fast mode: its compress pass is slow, and Brotli leaves it little to save.
config.transformer.minifierConfig.compress = false

// The web app then runs a module when it is first used, not all at its start.
config.transformer.getTransformOptions = async (_entries, { platform }) => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: platform === "web",
  },
})

module.exports = withNativeWind(config, {
  input: "./global.css",
  inlineRem: 16,
  disableTypeScriptGeneration: true,
})
