import { readFileSync } from "node:fs";
import { build } from "esbuild";

const { dependencies } = JSON.parse(readFileSync("package.json", "utf8"));

await build({
  entryPoints: ["src/main.ts", "src/import-addresses.ts"],
  outdir: "dist",
  bundle: true,
  platform: "node",
  target: "node20",
  format: "esm",
  sourcemap: true,
  // Node keeps a source map in memory, and needs only its positions.
  sourcesContent: false,
  // The workspace packages are TypeScript source, so they are bundled. The others load from node_modules.
  external: Object.keys(dependencies).filter(
    (name) => !name.startsWith("@tidyshift/"),
  ),
  logLevel: "info",
});
