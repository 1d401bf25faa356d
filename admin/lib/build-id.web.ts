/** The script's file name holds a hash of its content. */
export const buildId = document
  .querySelector("script[src*='/_expo/']")
  ?.getAttribute("src")
