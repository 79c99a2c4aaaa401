import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import type { Locator } from "@playwright/test";
import { PNG } from "pngjs";
import QRCode from "qrcode";

const WIDTH = 640;
const HEIGHT = 480;
const HEADER = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`);
const GREY = 128;

export interface Camera {
  /** Holds a picture of that element, or a PNG, before the lens until the next call. */
  show(picture: Locator | Buffer): Promise<void>;
  /** The same for a QR that no screen drew. */
  showText(text: string): Promise<void>;
  clear(): Promise<void>;
}

/** A one-frame video of the picture, in greys, centred and shrunk to fit. */
function video(picture?: Buffer): Buffer {
  const frame = Buffer.alloc(WIDTH * HEIGHT * 1.5, GREY);
  if (picture) {
    const { width, height, data } = PNG.sync.read(picture);
    const step = Math.max(1, width / WIDTH, height / HEIGHT);
    const [columns, rows] = [Math.floor(width / step), Math.floor(height / step)];
    const corner = ((HEIGHT - rows) >> 1) * WIDTH + ((WIDTH - columns) >> 1);
    for (let y = 0; y < rows; y++) {
      for (let x = 0; x < columns; x++) {
        const pixel = (Math.floor(y * step) * width + Math.floor(x * step)) * 4;
        frame[corner + y * WIDTH + x] = data.subarray(pixel, pixel + 3).reduce((a, b) => a + b) / 3;
      }
    }
  }
  return Buffer.concat([HEADER, frame]);
}

export async function createCamera() {
  const folder = await mkdtemp(path.join(tmpdir(), "gatelight-camera-"));
  const file = path.join(folder, "lens.y4m");
  await writeFile(file, video());
  // Chromium keeps the file open and reads it for every frame, so it is overwritten in place.
  const film = (picture?: Buffer) => writeFile(file, video(picture), { flag: "r+" });

  const camera: Camera = {
    show: async (picture) =>
      film(Buffer.isBuffer(picture) ? picture : await picture.screenshot({ scale: "css" })),
    showText: async (text) => film(await QRCode.toBuffer(text, { scale: 8 })),
    clear: () => film(),
  };
  return {
    camera,
    flags: ["--use-fake-device-for-media-stream", `--use-file-for-fake-video-capture=${file}`],
    remove: () => rm(folder, { recursive: true }),
  };
}
