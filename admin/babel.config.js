module.exports = (api) => {
  api.cache(true)
  return {
    presets: [
      [
        "babel-preset-expo",
        // zustand uses import.meta, which a classic web script cannot parse.
        { jsxImportSource: "nativewind", unstable_transformImportMeta: true },
      ],
      "nativewind/babel",
    ],
  }
}
