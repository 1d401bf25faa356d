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

module.exports = withNativeWind(config, {
  input: "./global.css",
  inlineRem: 16,
  disableTypeScriptGeneration: true,
})
