// Writes the icons that ICON_NAMES lists as a font of their own. The whole font is 1.3 MB.
import { mkdir, readFile, writeFile } from 'node:fs/promises'
import path from 'node:path'

import subsetFont from 'subset-font'

import { ICON_NAMES } from '../src/theme/iconNames'

const SOURCE_DIRECTORY = '@expo/vector-icons/build/vendor/react-native-vector-icons'
const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/generated')

const readSourceFile = (relativePath: string) =>
  readFile(require.resolve(`${SOURCE_DIRECTORY}/${relativePath}`))

const writeIconFont = async (): Promise<void> => {
  const allGlyphs = JSON.parse(
    String(await readSourceFile('glyphmaps/MaterialCommunityIcons.json')),
  )
  const glyphs = Object.fromEntries(ICON_NAMES.map((name) => [name, allGlyphs[name]]))
  const font = await subsetFont(
    await readSourceFile('Fonts/MaterialCommunityIcons.ttf'),
    String.fromCodePoint(...Object.values(glyphs)),
  )

  await mkdir(OUTPUT_DIRECTORY, { recursive: true })
  await writeFile(path.join(OUTPUT_DIRECTORY, 'iconGlyphs.json'), JSON.stringify(glyphs))
  await writeFile(path.join(OUTPUT_DIRECTORY, 'icons.ttf'), font)
}

void writeIconFont()
