import { readFileSync, rmSync } from "node:fs";
import { build } from "esbuild";

const { dependencies } = JSON.parse(readFileSync("package.json", "utf8"));

// Chunk names contain a hash, so those of earlier builds would accumulate.
rmSync("dist", { recursive: true, force: true });

await build({
  entryPoints: ["src/main.ts", "src/import-addresses.ts"],
  outdir: "dist",
  bundle: true,
  platform: "node",
  target: "node20",
  format: "esm",
  splitting: true,
  // The build tests read the list of bundled files from the maps. Node loads them only with --enable-source-maps.
  sourcemap: true,
  // The workspace packages are TypeScript source, so they are bundled. The others load from node_modules.
  external: Object.keys(dependencies).filter(
    (name) => !name.startsWith("@tidyshift/"),
  ),
  logLevel: "info",
});
