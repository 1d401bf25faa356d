import { spawnSync } from "node:child_process"
import { strFromU8, unzipSync } from "fflate"
import { expect, test } from "vitest"
import { zipPlugin } from "./plugin-zip"

const files = Object.entries(unzipSync(await zipPlugin())).map(
  ([name, bytes]) => [name, strFromU8(bytes)],
)

test("every file of the plugin is valid PHP", ({ skip }) => {
  for (const [name, input] of files) {
    const { error, status, stdout } = spawnSync("php", ["-n", "-l"], { input })
    skip(Boolean(error), "php is not installed")
    expect(status, `${name}: ${stdout}`).toBe(0)
  }
})

test("everything that the plugin says has its Thai", () => {
  const [, thai] = files.find(([name]) => name.endsWith("-th.l10n.php"))
  const said = files.flatMap(([, source]) =>
    [...source.matchAll(/_[_e]\( ('[^']+'), 'chat-orders' \)/g)].map(
      ([, text]) => text,
    ),
  )
  expect(said.length).toBeGreaterThan(10)
  expect(said.filter((text) => !thai.includes(`${text} =>`))).toEqual([])
})
