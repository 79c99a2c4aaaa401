import { cp, rm } from "node:fs/promises";
import path from "node:path";
import { build } from "esbuild";
import { checkContents } from "./contents";
import { DIST, ROOT } from "./paths";

/** Writes `server/` and `migrations/` into a folder from which node_modules can be found. */
export async function buildServer(folder = DIST): Promise<void> {
  const outdir = path.join(folder, "server");
  const migrations = path.join(folder, "migrations");
  await Promise.all([outdir, migrations].map((old) => rm(old, { recursive: true, force: true })));

  const { metafile } = await build({
    absWorkingDir: ROOT,
    entryPoints: ["server/src/main.ts", "server/src/operator.ts"],
    outdir,
    bundle: true,
    packages: "external",
    platform: "node",
    target: "node20",
    format: "esm",
    sourcemap: true,
    metafile: true,
  });
  checkContents("server", Object.keys(metafile.inputs));
  await cp(path.join(ROOT, "server/migrations"), migrations, { recursive: true });
}
