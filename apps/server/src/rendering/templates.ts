import { readFileSync } from "node:fs";
import Handlebars from "handlebars";
import { resolveResourceUrl } from "../resources";

const compiledTemplates = new Map<
  string,
  Handlebars.TemplateDelegate<object>
>();

/** Renders templates/<templateName>.hbs. Handlebars escapes every value of `data`. */
export function renderTemplate(templateName: string, data: object): string {
  const template =
    compiledTemplates.get(templateName) ??
    Handlebars.compile<object>(
      readFileSync(resolveResourceUrl(`templates/${templateName}.hbs`), "utf8"),
    );
  compiledTemplates.set(templateName, template);
  return template(data);
}

/** Renders a template inside the layout that all web pages share. */
export function renderPage(
  templateName: string,
  data: { language: string; title: string } & Record<string, unknown>,
): string {
  const content = new Handlebars.SafeString(renderTemplate(templateName, data));
  return renderTemplate("page-layout", {
    language: data.language,
    title: data.title,
    content,
  });
}
