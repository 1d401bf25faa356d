const path = require("node:path")
const { getDefaultConfig } = require("expo/metro-config")
const { withNativeWind } = require("nativewind/metro")

const config = getDefaultConfig(__dirname)

// Metro's default is one folder for every checkout on the computer.
config.cacheStores = ({ FileStore }) => [
  new FileStore({ root: path.join(__dirname, ".expo", "metro-cache") }),
]

module.exports = withNativeWind(config, {
  input: "./global.css",
  inlineRem: 16,
  disableTypeScriptGeneration: true,
})
