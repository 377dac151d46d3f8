/** What the `html` tag made. Only that tag can make one, so typed text can never pass for markup. */
class Markup {
  constructor(private readonly source: string) {}

  toString() {
    return this.source;
  }
}

export type { Markup };

/** Blanks print nothing, so that `name && html`…`` leaves a line out. */
export type Content = Markup | string | number | false | null | undefined | Content[];

const escapeText = (text: string) => text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

function render(content: Content): string {
  if (content instanceof Markup) return content.toString();
  if (Array.isArray(content)) return content.map(render).join('');
  return content || content === 0 ? escapeText(String(content)) : '';
}

/** Escapes every value that it did not make itself. Attributes must be quoted. */
export function html(parts: TemplateStringsArray, ...values: Content[]): Markup {
  return new Markup(parts.map((part, index) => part + render(values[index])).join(''));
}

/** For the app's own styles. Text goes into them only through `cssString`. */
export const css = html;

export function cssString(text: string): Markup {
  const escaped = Array.from(text, (character) => `\\${character.codePointAt(0)?.toString(16)} `);
  return new Markup(`"${escaped.join('')}"`);
}
