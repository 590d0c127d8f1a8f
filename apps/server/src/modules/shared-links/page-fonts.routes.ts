import { createReadStream } from "node:fs";
import type { Router } from "../../http/routing";
import { FONT_NAMES, resolveFontPath } from "../../rendering/pdf-fonts";

/** The pages load their typeface from this server, so that opening one contacts no third party. */
export function registerPageFontRoutes(router: Router): void {
  for (const fontName of FONT_NAMES) {
    router.get(
      `/fonts/inter-${fontName}.ttf`,
      { schema: { hide: true } },
      (_request, reply) =>
        reply
          .type("font/ttf")
          .header("cache-control", "public, max-age=31536000, immutable")
          .send(createReadStream(resolveFontPath(fontName))),
    );
  }
}
