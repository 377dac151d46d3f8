import { themes } from '@/src/infrastructure/theme/tokens';

import { css } from '../domain/html';

const { colors } = themes.light;

// WebKit paginates only plain blocks well, so flex rows are never split. Nothing has space beneath it,
// which could spill onto a blank last page. WebKit also ignores `break-after`: `.lead-in` claims the
// room of a heading's first lines instead. Ligatures would make a copied name differ from the typed one.
export const pageStyles = css`
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
  }
  html {
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
    -webkit-text-size-adjust: 100%;
  }
  body {
    padding-right: 1px; /* A4 is no whole number of pixels wide, which would clip a border. */
    font-family: -apple-system, Roboto, 'Helvetica Neue', 'Noto Sans', Arial, sans-serif;
    font-size: 12.5px;
    font-variant-ligatures: no-common-ligatures;
    line-height: 1.45;
    color: ${colors.text};
    overflow-wrap: anywhere;
  }
  bdi {
    white-space: pre-wrap;
  }
  header {
    display: flex;
    align-items: flex-start;
    justify-content: space-between;
    gap: 24px;
    padding-bottom: 12px;
    border-bottom: 2px solid ${colors.brand};
    color: ${colors.brand};
  }
  header p {
    margin-top: 2px;
    font-size: 15px;
  }
  .brand {
    display: flex;
    flex: none;
    align-items: center;
    gap: 7px;
    height: 34px;
    font-size: 14px;
    font-weight: 600;
  }
  h1 {
    font-size: 28px;
    line-height: 34px;
    letter-spacing: -0.02em;
  }
  h2 {
    margin-bottom: 10px;
    padding-bottom: 4px;
    border-bottom: 1px solid ${colors.brand};
    font-size: 15px;
    color: ${colors.brand};
    break-after: avoid;
  }
  section {
    margin-top: 24px;
  }
  .next {
    margin-top: 10px;
  }
  .whole {
    break-inside: avoid;
  }
  .lead-in {
    padding-bottom: 60px;
    margin-bottom: -60px;
  }
  .columns {
    display: flex;
    gap: 16px;
  }
  .columns > * {
    flex: 1;
    min-width: 0;
  }
  .panel {
    margin-top: 16px;
    padding: 14px 16px;
    border-radius: 8px;
    background: ${colors.infoTint};
  }
  .label {
    font-size: 11px;
    color: ${colors.secondary};
  }
  .quiet {
    color: ${colors.secondary};
  }
  .strong {
    font-weight: 600;
  }
  .prose bdi {
    display: block;
    max-width: 44em;
    line-height: 1.55;
  }
  .gallery {
    display: flex;
    gap: 16px;
  }
  .frame {
    position: relative;
    border: 1px solid ${colors.border};
  }
  .frame > * {
    position: absolute;
    top: 0;
    left: 0;
    width: 100%;
    height: 100%;
    object-fit: contain;
  }
  .frame p {
    display: flex;
    align-items: center;
    justify-content: center;
    padding: 16px;
    background: ${colors.inset};
    text-align: center;
    color: ${colors.secondary};
  }
  figcaption {
    margin-top: 5px;
    font-size: 11.5px;
    line-height: 1.35;
  }
`;
