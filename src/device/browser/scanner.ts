import { Asset } from "expo-asset";
import decoder from "zxing-wasm/reader/zxing_reader.wasm";

const overrides = { locateFile: (): string => Asset.fromModule(decoder).uri };

/** Points expo-camera's decoder at the app's own copy. It would fetch one from a CDN. */
export async function prepareScanner(): Promise<void> {
  const { prepareZXingModule } = await import("barcode-detector");
  await prepareZXingModule({ overrides, fireImmediately: true });
}
