/**
 * Cuts the bundled fonts down to what the app draws, so that the first web load stays small.
 * After adding a name to icon-names.txt, run `npx tsx scripts/assets/fonts.ts`.
 */
import { readFile, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import subsetFont from "subset-font";

type Range = readonly [first: number, last: number];

const OUTPUT = new URL("../../assets/fonts/", import.meta.url);
const ICON_SOURCE = "@expo/vector-icons/build/vendor/react-native-vector-icons";

const ASCII: Range[] = [[0x20, 0x7e]];
const LATIN: Range[] = [
  ...ASCII,
  [0xa0, 0x17f], // Latin-1 and Latin Extended-A
  [0x1a0, 0x1a1], // Vietnamese horns
  [0x1af, 0x1b0],
  [0x218, 0x21b], // Romanian
  [0x300, 0x304], // Combining accents
  [0x1e62, 0x1e63], // Yoruba
  [0x1ea0, 0x1ef9], // Vietnamese
  [0x2010, 0x2026], // Dashes, quotes, bullet, ellipsis
  [0x20ac, 0x20ac],
  [0x2190, 0x2193],
];

function readPackaged(path: string): Promise<Buffer> {
  return readFile(createRequire(import.meta.url).resolve(path));
}

async function cut(source: string, name: string, ranges: Range[]): Promise<void> {
  const points = ranges.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, offset) => first + offset),
  );
  const font = await subsetFont(await readPackaged(source), String.fromCodePoint(...points), {
    keepFeatures: ["kern", "mark", "tnum"],
    noHinting: true,
  });
  await writeFile(new URL(name, OUTPUT), font);
}

async function cutIcons(): Promise<void> {
  const list = await readFile(new URL("icon-names.txt", import.meta.url), "utf8");
  const all = JSON.parse(
    String(await readPackaged(`${ICON_SOURCE}/glyphmaps/MaterialCommunityIcons.json`)),
  ) as Record<string, number>;
  const glyphs: Record<string, number> = {};
  for (const name of list.trim().split(/\s+/).sort()) {
    const point = all[name];
    if (point === undefined) throw new Error(`Material Community Icons has no "${name}"`);
    glyphs[name] = point;
  }
  await writeFile(new URL("icons.json", OUTPUT), `${JSON.stringify(glyphs, null, 2)}\n`);
  await cut(
    `${ICON_SOURCE}/Fonts/MaterialCommunityIcons.ttf`,
    "Icons.ttf",
    Object.values(glyphs).map((point) => [point, point]),
  );
}

const INTER = "@expo-google-fonts/inter";
await cut(`${INTER}/400Regular/Inter_400Regular.ttf`, "Inter-Regular.ttf", LATIN);
await cut(`${INTER}/600SemiBold/Inter_600SemiBold.ttf`, "Inter-SemiBold.ttf", LATIN);
await cut(`${INTER}/700Bold/Inter_700Bold.ttf`, "Inter-Bold.ttf", LATIN);
await cut(
  "@expo-google-fonts/jetbrains-mono/600SemiBold/JetBrainsMono_600SemiBold.ttf",
  "JetBrainsMono-SemiBold.ttf",
  ASCII,
);
await cutIcons();
