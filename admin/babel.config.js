module.exports = (api) => ({
  // Tests have no styles or animations, and compile far sooner without them.
  presets: api.env("test")
    ? [["babel-preset-expo", { worklets: false, reanimated: false }]]
    : [
        ["babel-preset-expo", { jsxImportSource: "nativewind" }],
        "nativewind/babel",
      ],
})
