import type { PageSetup } from '@/src/infrastructure/device/media';
import { themes } from '@/src/infrastructure/theme/tokens';
import { BRAND_MARK } from '@/src/shared/brandMark';

import { css, cssString, html } from '../domain/html';
import type { PdfDocument } from '../domain/PdfDocument';
import { pageStyles } from './pageStyles';

const { colors } = themes.light;

/** The printers block nothing themselves, and iOS runs scripts. */
const LOAD_NOTHING =
  "default-src 'none'; img-src data:; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'";

const footerType = css`
  font-family: Roboto, 'Noto Sans', Arial, sans-serif;
  font-size: 10px;
  white-space: nowrap;
  color: ${colors.secondary};
`;

const pageRule = ({ title, subtitle }: PdfDocument, { margin }: PageSetup) => css`
  @page {
    margin: ${margin}pt;
    @bottom-left {
      content: ${cssString(`${title} · ${subtitle}`)};
      overflow: hidden;
      max-width: 450pt;
      ${footerType}
    }
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      ${footerType}
    }
  }
`;

/** `cssPage` is given only where the margins must come from the HTML. The footer lies in them. */
export function pageHtml(document: PdfDocument, language: string, cssPage: PageSetup | null): string {
  const styles = [cssPage && pageRule(document, cssPage), pageStyles, document.styles];
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${LOAD_NOTHING}" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${document.title} · ${document.subtitle}</title>
        <style>
          ${styles}
        </style>
      </head>
      <body>
        <header>
          <div>
            <h1>${document.title}</h1>
            <p>${document.subtitle}</p>
          </div>
          <div class="brand">
            <svg viewBox="${BRAND_MARK.viewBox}" width="24" height="24" aria-hidden="true">
              <path d="${BRAND_MARK.path}" fill="${colors.brand}" fill-rule="evenodd" />
            </svg>
            Glovekeep
          </div>
        </header>
        ${document.body}
      </body>
    </html>`.toString();
}
