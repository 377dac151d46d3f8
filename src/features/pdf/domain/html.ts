/** What the `html` tag made. Only that tag can make one, so typed text can never pass for markup. */
class Markup {
  /** `chunks` are joined only in `toString`, so that nesting does not copy megabytes of image data at each level. */
  constructor(private readonly chunks: string[]) {}

  toChunks() {
    return this.chunks;
  }

  toString() {
    return this.chunks.join('');
  }
}

export type { Markup };

/** Blanks print nothing, so that `name && html`…`` leaves a line out. */
export type Content = Markup | string | number | false | null | undefined | Content[];

const escapeText = (text: string) => text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

function renderChunks(content: Content): string[] {
  if (content instanceof Markup) return content.toChunks();
  if (Array.isArray(content)) return content.flatMap(renderChunks);
  return content || content === 0 ? [escapeText(String(content))] : [];
}

/** Escapes every value that it did not make itself. Attributes must be quoted. */
export function html(parts: TemplateStringsArray, ...values: Content[]): Markup {
  return new Markup(parts.flatMap((part, index) => [part, ...renderChunks(values[index])]));
}

/** For the app's own styles. Text goes into them only through `cssString`. */
export const css = html;

export function cssString(text: string): Markup {
  const escaped = Array.from(text, (character) => `\\${character.codePointAt(0)?.toString(16)} `);
  return new Markup([`"${escaped.join('')}"`]);
}
