module.exports = (api) => {
  // Tests have no styles or animations, and compile far sooner without them.
  const styled = !api.env("test")
  const expo = {
    // zustand uses import.meta, which a classic web script cannot parse.
    unstable_transformImportMeta: true,
    ...(styled
      ? { jsxImportSource: "nativewind" }
      : { worklets: false, reanimated: false }),
  }
  return {
    presets: [
      ["babel-preset-expo", expo],
      ...(styled ? ["nativewind/babel"] : []),
    ],
  }
}
