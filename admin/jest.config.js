const UNCOMPILED = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "@shopify/flash-list",
]

// Keeps Node's fetch, which reaches the server. Expo's own needs its native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1"

module.exports = {
  testTimeout: 240_000,
  // The query cache leaves timers that run for days.
  forceExit: true,
  projects: ["ios", "android"].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/**/*.test.{ts,tsx}"],
    // One prebuild writes the projects of both platforms.
    testPathIgnorePatterns: [
      "/node_modules/",
      ...(platform === "ios" ? [] : ["native-projects"]),
    ],
    setupFiles: ["<rootDir>/test/device.js"],
    cacheDirectory: "<rootDir>/.expo/jest-cache",
    moduleNameMapper: {
      "\\.css$": "<rootDir>/test/no-styles.js",
      "^@/(.*)$": "<rootDir>/$1",
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join("|")})`],
  })),
}
