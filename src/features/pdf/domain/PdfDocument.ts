import type { Content, Markup } from './html';

export interface PdfDocument {
  /** Words for the file's name, in any script, such as the title, a day and a plate. */
  nameParts: string[];
  title: string;
  /** Stands beneath the title, and with it at the foot of each page. */
  subtitle: string;
  styles?: Markup;
  body: Content;
}
