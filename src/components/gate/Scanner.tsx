import { memo, type ReactNode } from "react";
import { useCameraAccess } from "@/src/hooks/camera";
import { CameraHelp } from "./CameraHelp";
import { Viewfinder } from "./Viewfinder";

interface Props {
  inView: boolean;
  /** Something else needs the room, so an explanation gives way. A camera goes on reading. */
  crowded: boolean;
  onRead: (text: string) => void;
}

export const Scanner = memo(function Scanner({ inView, crowded, onRead }: Props): ReactNode {
  const { access, askAgain, reportFailure } = useCameraAccess(inView);
  if (access === "asking" || access === "ready") {
    return (
      <Viewfinder
        active={inView && access === "ready"}
        crowded={crowded}
        onRead={onRead}
        onFailure={reportFailure}
      />
    );
  }
  return crowded ? null : <CameraHelp access={access} onAskAgain={askAgain} />;
});
