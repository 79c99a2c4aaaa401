import path from "node:path";

export const ROOT = path.resolve(import.meta.dirname, "../..");
export const DIST = path.join(ROOT, "dist");
export const WEB_BUILD = path.join(DIST, "web");
/** Apart from the bundles, so that they are neither served nor shipped by accident. */
export const SOURCE_MAPS = path.join(DIST, "source-maps");
