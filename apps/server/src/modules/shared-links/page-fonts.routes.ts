import { createReadStream } from "node:fs";
import { createRequire } from "node:module";
import type { Router } from "../../http/routing";
import { PDF_FONT_MODULES } from "../../rendering/pdf-theme";

/** The pages load their typeface from this server, so that opening one contacts no third party. */
export function registerPageFontRoutes(router: Router): void {
  const require = createRequire(import.meta.url);
  for (const [fontName, moduleName] of Object.entries(PDF_FONT_MODULES)) {
    router.get(
      `/fonts/inter-${fontName}.ttf`,
      { schema: { hide: true } },
      (_request, reply) =>
        reply
          .type("font/ttf")
          .header("cache-control", "public, max-age=31536000, immutable")
          .send(createReadStream(require.resolve(moduleName))),
    );
  }
}
