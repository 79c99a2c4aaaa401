import { useServices } from "@/src/context";
import { useFeedback } from "@/src/context/feedback";
import type { ShareOutcome, Sharing } from "@/src/device/types";

/** A share sheet speaks for itself. These would otherwise go unnoticed. */
const SAID: Partial<Record<ShareOutcome, string>> = { copied: "Copied", downloaded: "Downloaded" };

type Told<Way extends keyof Sharing> = (...what: Parameters<Sharing[Way]>) => Promise<void>;

interface Share {
  text: Told<"shareText">;
  picture: Told<"sharePicture">;
  file: Told<"saveFile">;
  copy: (text: string) => Promise<void>;
  print: (html: string) => Promise<void>;
}

/** The device's ways of handing something over, each telling the user what became of it. */
export function useShare(): Share {
  const { sharing, copyText, printHtml } = useServices();
  const feedback = useFeedback();

  const tell = (handing: Promise<ShareOutcome>): Promise<void> =>
    handing.then((outcome) => {
      if (SAID[outcome]) feedback.succeeded(SAID[outcome]);
    }, feedback.failed);

  return {
    text: (message) => tell(sharing.shareText(message)),
    picture: (picture) => tell(sharing.sharePicture(picture)),
    file: (file) => tell(sharing.saveFile(file)),
    copy: (text) => tell(copyText(text).then(() => "copied")),
    print: (html) => printHtml(html).catch(feedback.failed),
  };
}
