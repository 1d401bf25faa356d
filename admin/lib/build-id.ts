import Constants from "expo-constants"

/** Differs between any two builds of the app. `app.config.js` sets it. */
export const buildId: string = Constants.expoConfig?.extra?.builtAt
