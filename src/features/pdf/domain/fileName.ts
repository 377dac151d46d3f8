const LONGEST_NAME = 80;

/** Letters that have no accent to drop. */
const PLAIN_LETTERS: Record<string, string> = { ı: 'i', ß: 'ss', ø: 'o', Ø: 'O', ł: 'l', Ł: 'L' };

/** ASCII without spaces, which Android's PDF view needs and every mail service keeps. */
export function pdfFileName(parts: string[]): string {
  const name = parts
    .join(' ')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^A-Za-z0-9]/g, (character) => PLAIN_LETTERS[character] ?? '-')
    .replace(/-+/g, '-')
    .slice(0, LONGEST_NAME)
    .replace(/^-|-$/g, '');
  return `${name || 'Glovekeep'}.pdf`;
}
