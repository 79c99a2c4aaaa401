import { exportApp, MAKES_BYTECODE } from "./release/expo";
import { buildServer } from "./release/server";
import { buildWeb, compressWeb } from "./release/web";

const targets: Record<string, () => Promise<void>> = {
  server: () => buildServer(),
  web: () => buildWeb().then(compressWeb),
  ios: () => exportApp("ios"),
  android: () => exportApp("android"),
};

const asked = process.argv.slice(2);
if (!MAKES_BYTECODE) console.log("No Hermes compiler for this CPU: phone bundles stay JavaScript.");

try {
  for (const name of asked.length > 0 ? asked : Object.keys(targets)) {
    const build = targets[name];
    if (!build) throw new Error(`Choose among ${Object.keys(targets).join(", ")}, not ${name}.`);
    const started = performance.now();
    await build();
    console.log(`Built dist/${name} in ${((performance.now() - started) / 1000).toFixed(1)} s`);
  }
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
