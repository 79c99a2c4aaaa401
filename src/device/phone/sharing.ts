import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import type { ShareOutcome, Sharing } from "@/src/device/types";

function outbox(): Directory {
  return new Directory(Paths.cache, "shared");
}

/** The file outlives the sheet, since the receiving app may read it later. */
async function shareFile(
  name: string,
  mimeType: string,
  content: string,
  encoding: "utf8" | "base64",
): Promise<ShareOutcome> {
  const file = new File(outbox(), name.replace(/[^\w.-]+/g, "-"));
  file.create({ intermediates: true, overwrite: true });
  file.write(content, { encoding });
  await shareAsync(file.uri, { mimeType });
  return "shared";
}

export const phoneSharing: Sharing = {
  async shareText({ title, text }) {
    const { action } = await Share.share({ title, message: text }, { subject: title });
    return action === Share.dismissedAction ? "dismissed" : "shared";
  },
  sharePicture: ({ name, base64Png }) => shareFile(name, "image/png", base64Png, "base64"),
  saveFile: ({ name, type, text }) => shareFile(name, type, text, "utf8"),
  clear() {
    // expo-document-picker copies each picked roster to the second.
    for (const folder of [outbox(), new Directory(Paths.cache, "DocumentPicker")]) {
      if (folder.exists) folder.delete();
    }
  },
};
