// Written by dev/cli/artwork.ts from assets/mark.svg.

/** One path, to be filled with the even-odd rule. */
export const BRAND_MARK = {
  viewBox: '0 0 48 48',
  path: 'M40.3 9.2A22 22 0 1 0 45.8 21H32.7a9 9 0 0 0-17.4 0H8.3A16 16 0 0 1 35.85 13.25a3 3 0 0 0 4.45-4.05ZM8.3 27H11a10 10 0 0 1 10 10v2.7A16 16 0 0 1 8.3 27ZM39.7 27H37a10 10 0 0 0-10 10v2.7A16 16 0 0 0 39.7 27ZM22.7 24.1 22 28.8h4l-.7-4.7a3 3 0 1 0-2.6 0Z',
};
