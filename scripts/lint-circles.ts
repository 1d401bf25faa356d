// Fails where source files import each other in a circle. ESLint's rule for
// this parses every file again, which took a third of lint's time.
import { build, type Metafile } from "esbuild"

type Graph = Metafile["inputs"]

async function importsFrom(entry: string, platform = ""): Promise<Graph> {
  const { metafile } = await build({
    entryPoints: [entry],
    bundle: true,
    write: false,
    metafile: true,
    format: "esm",
    packages: "external",
    alias: { "@chat-orders/common": "./common/src" },
    external: ["./backend/src/generated/*", "./admin/assets/*", "*.css"],
    resolveExtensions: [`${platform}.ts`, `${platform}.tsx`, ".ts", ".tsx"],
    logLevel: "error",
  })
  return metafile.inputs
}

function circlesIn(graph: Graph): string[] {
  const seen = new Set<string>()
  function follow(file: string, trail: string[]): string[] {
    if (trail.includes(file)) {
      return [[...trail.slice(trail.indexOf(file)), file].join("\n  → ")]
    }
    if (seen.has(file)) return []
    seen.add(file)
    return (graph[file]?.imports ?? [])
      .filter(({ kind, external }) => !external && kind !== "dynamic-import")
      .flatMap(({ path }) => follow(path, [...trail, file]))
  }
  return Object.keys(graph).flatMap((file) => follow(file, []))
}

const graphs = await Promise.all([
  importsFrom("backend/src/cli.ts"),
  importsFrom("admin/index.ts"),
  importsFrom("admin/index.ts", ".web"),
])
for (const circle of new Set(graphs.flatMap(circlesIn))) {
  console.error(`These imports run in a circle:\n    ${circle}`)
  process.exitCode = 1
}
