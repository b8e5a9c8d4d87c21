import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';
import { filesIn } from './files';

const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
/** metro.config.js puts these two files in place of the whole font in a browser build. */
const OUT_DIR = 'apps/mobile/assets/generated';

/** The whole font is a fifth of a first load. An icon's name is a type, so each is spelt out in the source. */
export async function writeIconSubset(): Promise<void> {
  const read = (file: string): Buffer => readFileSync(require.resolve(`${ICONS}/${file}`));
  const glyphs: Record<string, number> = JSON.parse(
    read('glyphmaps/MaterialIcons.json').toString(),
  );
  const quotedWords = new Set(
    filesIn('apps/mobile/src', /^__tests__$/).flatMap(
      (file) => readFileSync(file, 'utf8').match(/(?<=['"])[\w-]+(?=['"])/g) ?? [],
    ),
  );
  const used = Object.entries(glyphs).filter(([name]) => quotedWords.has(name));
  const characters = String.fromCodePoint(...used.map(([, code]) => code));

  mkdirSync(OUT_DIR, { recursive: true });
  writeFileSync(path.join(OUT_DIR, 'MaterialIcons.json'), JSON.stringify(Object.fromEntries(used)));
  writeFileSync(
    path.join(OUT_DIR, 'MaterialIcons.ttf'),
    await subsetFont(read('Fonts/MaterialIcons.ttf'), characters),
  );
}
