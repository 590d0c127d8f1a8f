import { readdirSync, readFileSync } from "node:fs";
import { basename } from "node:path";
import Handlebars from "handlebars";
import { resolveResourceUrl } from "../resources";

type Template = Handlebars.TemplateDelegate<object>;

const compiledTemplates = new Map<string, Template>();
let partials: Record<string, Template> | undefined;

function getTemplate(templateName: string): Template {
  const template =
    compiledTemplates.get(templateName) ??
    Handlebars.compile<object>(
      readFileSync(resolveResourceUrl(`templates/${templateName}.hbs`), "utf8"),
    );
  compiledTemplates.set(templateName, template);
  return template;
}

function loadPartials(): Record<string, Template> {
  const partialNames = readdirSync(
    resolveResourceUrl("templates/partials"),
  ).map((fileName) => basename(fileName, ".hbs"));
  return Object.fromEntries(
    partialNames.map((name) => [name, getTemplate(`partials/${name}`)]),
  );
}

/**
 * Renders templates/<templateName>.hbs, which can include any file of templates/partials.
 * Handlebars escapes every value of `data`.
 */
export function renderTemplate(templateName: string, data: object): string {
  partials ??= loadPartials();
  return getTemplate(templateName)(data, { partials });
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
