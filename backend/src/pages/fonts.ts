const FAMILIES = [
  {
    family: "Inter",
    source: "inter",
    subset: "latin",
    range: "0-2FF,2000-22FF",
  },
  {
    family: "Noto Sans Thai",
    source: "noto-sans-thai",
    subset: "thai",
    range: "E01-E5B,200C-200D,25CC",
  },
]

/** Each is a file of the package @fontsource/<source>. */
export const fontFaces = FAMILIES.flatMap((font) =>
  [400, 600].map((weight) => ({
    ...font,
    weight,
    file: `${font.source}-${font.subset}-${weight}-normal.woff2`,
  })),
)

/** With `swap`, text shows at once in the phone's own font. */
export const fontStyles = fontFaces
  .map(
    ({ family, weight, file, range }) =>
      `@font-face{font-family:"${family}";font-weight:${weight};font-display:swap;` +
      `src:url(/fonts/${file});unicode-range:U+${range.replaceAll(",", ",U+")}}`,
  )
  .join("")
