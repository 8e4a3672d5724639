import { escape } from 'es-toolkit';

/** Markup that is safe to print. Only this module can construct it. */
class Html {
  constructor(
    readonly markup: string,
    /** The `<symbol>` and `<style>` elements that `markup` refers to. A document holds each once. */
    readonly definitions: readonly string[],
  ) {}
}

export type { Html };

/** Text and numbers are escaped, arrays are joined, and null, undefined and false print nothing. */
export type Content = Html | string | number | null | undefined | false | readonly Content[];

const collapsedTemplates = new WeakMap<TemplateStringsArray, string[]>();

/** The page keeps the line breaks of users' text, so those of the source code must go. */
function collapseWhitespace(template: TemplateStringsArray): string[] {
  const literals =
    collapsedTemplates.get(template) ?? template.map((literal) => literal.replace(/\s+/g, ' '));
  collapsedTemplates.set(template, literals);
  return literals;
}

function serializeContent(content: Content, definitions: string[]): string {
  if (content === null || content === undefined || content === false) return '';
  if (typeof content !== 'object') return escape(String(content));
  if (content instanceof Html) {
    for (const definition of content.definitions) definitions.push(definition);
    return content.markup;
  }
  return content.map((item) => serializeContent(item, definitions)).join('');
}

/** Builds markup in which every interpolated value is escaped. Quote each attribute value. */
export function html(template: TemplateStringsArray, ...values: Content[]): Html {
  const definitions: string[] = [];
  const markup = collapseWhitespace(template)
    .map((literal, index) => literal + serializeContent(values[index], definitions))
    .join('');
  return new Html(markup, definitions);
}

/** For markup that our own code wrote, such as CSS and line-art. Never pass it users' text. */
export function trustMarkup(markup: string, definitions: readonly string[] = []): Html {
  return new Html(markup, definitions);
}
