// Subsets the 1.3 MB Material Design Icons font to the glyph names that appear as string literals in the source.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import subsetFont from 'subset-font';

const SOURCE_DIRECTORIES = ['app', 'components', 'src'];
const VENDOR_DIRECTORY = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const OUTPUT_DIRECTORY = 'assets/icons';
const KEBAB_CASE_LITERAL = /(?<=['"])[a-z\d-]+(?=['"])/g;

function listSourceFiles(directory: string): string[] {
  const fileNames = readdirSync(directory, { recursive: true, encoding: 'utf8' });
  return fileNames.filter((fileName) => /\.tsx?$/.test(fileName)).map((fileName) => path.join(directory, fileName));
}

const readVendorFile = (fileName: string) => readFileSync(require.resolve(`${VENDOR_DIRECTORY}/${fileName}`));

async function writeIconSubset() {
  const sourceFiles = SOURCE_DIRECTORIES.flatMap(listSourceFiles);
  const literals = new Set(sourceFiles.flatMap((file) => readFileSync(file, 'utf8').match(KEBAB_CASE_LITERAL) ?? []));
  const fullGlyphMap: Record<string, number> = JSON.parse(
    readVendorFile('glyphmaps/MaterialCommunityIcons.json').toString(),
  );
  const glyphMap = Object.fromEntries(Object.entries(fullGlyphMap).filter(([name]) => literals.has(name)));
  const font = await subsetFont(
    readVendorFile('Fonts/MaterialCommunityIcons.ttf'),
    String.fromCodePoint(...Object.values(glyphMap)),
    { targetFormat: 'sfnt' },
  );

  writeFileSync(path.join(OUTPUT_DIRECTORY, 'icons.ttf'), font);
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'glyphMap.json'), `${JSON.stringify(glyphMap, null, 2)}\n`);
  console.log(`Wrote ${Object.keys(glyphMap).length} glyphs (${font.length} bytes) to ${OUTPUT_DIRECTORY}`);
}

void writeIconSubset();
