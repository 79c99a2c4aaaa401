import { execFile } from "node:child_process";
import { mkdir, readFile, rename, rm } from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";
import { promisify } from "node:util";
import { checkContents } from "./contents";
import { filesUnder } from "./files";
import { DIST, ROOT, SOURCE_MAPS } from "./paths";

export const EXPO_CLI = createRequire(import.meta.url).resolve("expo/bin/cli");
export const EXPO_OFFLINE = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

/** The Hermes compiler is published for every Mac, and elsewhere for x64 only. */
export const MAKES_BYTECODE = process.platform === "darwin" || process.arch === "x64";

interface SourceMap {
  sources: string[];
}

/** Exports the release app to `dist/<platform>` and checks what went into it. */
export async function exportApp(platform: "ios" | "android" | "web"): Promise<void> {
  const folder = path.join(DIST, platform);
  const workers = process.env.METRO_WORKERS;
  const options = [
    ...["--platform", platform, "--output-dir", folder, "--source-maps", "external"],
    ...(MAKES_BYTECODE ? [] : ["--no-bytecode"]),
    ...(workers ? ["--max-workers", workers] : []),
  ];
  await promisify(execFile)(process.execPath, [EXPO_CLI, "export", ...options], {
    cwd: ROOT,
    env: { ...process.env, ...EXPO_OFFLINE, NODE_ENV: "production", EXPO_UNSTABLE_HEADLESS: "1" },
    maxBuffer: Infinity,
  });

  const maps = path.join(SOURCE_MAPS, platform);
  await rm(maps, { recursive: true, force: true });
  await mkdir(maps, { recursive: true });
  const sources: string[] = [];
  for (const file of (await filesUnder(folder)).filter((name) => name.endsWith(".map"))) {
    sources.push(...(JSON.parse(await readFile(file, "utf8")) as SourceMap).sources);
    await rename(file, path.join(maps, path.basename(file)));
  }
  checkContents(
    platform,
    sources.map((source) => source.replace(ROOT, "")),
  );
}
