import { createHash } from "node:crypto";
import { readFile, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";
import { addCompileHints } from "./compile-hint";
import { exportApp } from "./expo";
import { filesUnder } from "./files";
import { DIST, ROOT, WEB_BUILD } from "./paths";

const SOURCE_FOLDERS = ["app", "assets", "domain", "src"];
const SOURCE_FILES = [
  "index.ts",
  "app.config.ts",
  "babel.config.cjs",
  "metro.config.cjs",
  "package-lock.json",
];
const BUILT_FROM = path.join(DIST, "web.sha256");
const COMPRESSIBLE = /\.(css|html|ico|js|json|svg|ttf|wasm)$/;

async function sourceHash(): Promise<string> {
  const inRoot = (name: string): string => path.join(ROOT, name);
  const nested = await Promise.all(SOURCE_FOLDERS.map(inRoot).map(filesUnder));
  const inlined = Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_"));
  const hash = createHash("sha256").update(JSON.stringify(inlined));
  for (const file of [...SOURCE_FILES.map(inRoot), ...nested.flat()]) {
    hash.update(file).update(await readFile(file));
  }
  return hash.digest("hex");
}

export async function buildWeb(): Promise<void> {
  const hash = await sourceHash();
  await rm(BUILT_FROM, { force: true });
  await exportApp("web");
  await addCompileHints();
  await writeFile(BUILT_FROM, hash);
}

export async function isWebBuildCurrent(): Promise<boolean> {
  return (await readFile(BUILT_FROM, "utf8").catch(() => null)) === (await sourceHash());
}

/** Puts a Brotli and a gzip copy beside each file, for the server to choose from. */
export async function compressWeb(): Promise<void> {
  const files = (await filesUnder(WEB_BUILD)).filter((file) => COMPRESSIBLE.test(file));
  await Promise.all(
    files.map(async (file) => {
      const bytes = await readFile(file);
      await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
      await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
    }),
  );
}
