import type { Config } from "tailwindcss"
import { palette } from "../common/src/look/palette"

export default {
  content: ["./app/**/*.tsx", "./components/**/*.{ts,tsx}"],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- it has no module typings
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors: { ...palette, black: "black", transparent: "transparent" },
    extend: {
      maxWidth: { column: "720px" },
      boxShadow: { sm: "0px 1px 3px rgba(0, 0, 0, 0.12)" },
    },
  },
} satisfies Config
