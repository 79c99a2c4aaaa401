import { type BarcodeScanningResult, type BarcodeSettings, CameraView } from "expo-camera";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { createSightings } from "@/domain/gate/reading";
import { Icon } from "@/src/components/Icon";
import { Tap } from "@/src/components/Tap";
import { Text } from "@/src/components/Text";
import { makeStyles } from "@/src/theme";

const QR_ONLY: BarcodeSettings = { barcodeTypes: ["qr"] };
const TORCH = 52;
const QUARTER_TURNS = ["0deg", "90deg", "180deg", "270deg"];
/** Heights from which there is room for the torch, for the frame, and for the hint as well. */
const ROOM = { torch: TORCH + 12, frame: 110, hint: 200 };
/** Its least share of the window's height, however many walk-ins wait beneath it. */
const LEAST_SHARE = 0.25;

interface Props {
  active: boolean;
  crowded: boolean;
  onRead: (text: string) => void;
  onFailure: () => void;
}

/** The camera's picture. It takes whatever height is left, and reads at any. */
export function Viewfinder({ active, crowded, onRead, onFailure }: Props): ReactNode {
  const styles = useStyles();
  const minHeight = useWindowDimensions().height * LEAST_SHARE;
  const [torch, setTorch] = useState(false);
  const [height, setHeight] = useState(ROOM.hint);

  // In a browser, a view that closes before its camera has opened leaves the camera on.
  const [opening, setOpening] = useState(false);
  useEffect(() => {
    if (active) setOpening(true);
  }, [active]);

  // In a browser, the camera keeps the first handler that it was given.
  const latest = useRef({ active, onRead });
  useEffect(() => {
    latest.current = { active, onRead };
  });
  const [isNewSighting] = useState(createSightings);
  function read({ data }: BarcodeScanningResult): void {
    if (data && isNewSighting(data, performance.now()) && latest.current.active) {
      latest.current.onRead(data);
    }
  }

  const side = Math.min(200, height * 0.56);
  return (
    <View
      style={[styles.window, !crowded && { minHeight }, height < ROOM.torch && styles.sliver]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {(active || opening) && (
        <View aria-hidden style={styles.picture}>
          <CameraView
            style={styles.camera}
            facing="back"
            enableTorch={torch}
            barcodeScannerSettings={QR_ONLY}
            onBarcodeScanned={read}
            onCameraReady={() => setOpening(false)}
            onMountError={onFailure}
          />
        </View>
      )}
      {height >= ROOM.frame && (
        <View style={{ width: side, height: side }}>
          {QUARTER_TURNS.map((rotate) => (
            <View key={rotate} style={[styles.quarter, { transform: [{ rotate }] }]}>
              <View style={styles.corner} />
            </View>
          ))}
        </View>
      )}
      {height >= ROOM.hint && (
        <Text variant="badge" tone="onFill" maxFontSizeMultiplier={1.3} style={styles.hint}>
          {active && !opening ? "Point at the visitor's QR code" : "Starting the camera…"}
        </Text>
      )}
      {height >= ROOM.torch && (
        <Tap
          role="switch"
          aria-label="Torch"
          aria-checked={torch}
          onPress={() => setTorch(!torch)}
          style={[styles.torch, torch && styles.lit]}
        >
          <Icon name={torch ? "flashlight" : "flashlight-off"} size={24} tone="onFill" />
        </Tap>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  window: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.banner,
    backgroundColor: colors.qrInk,
  },
  sliver: { opacity: 0 },
  // A phone's camera stops in a view of no height.
  picture: { position: "absolute", width: "100%", height: "100%", minHeight: ROOM.hint },
  camera: { flex: 1 },
  quarter: { position: "absolute", inset: 0 },
  corner: {
    width: "24%",
    height: "24%",
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: radius.card,
    borderColor: colors.onFill,
  },
  hint: {
    position: "absolute",
    top: space.sm,
    overflow: "hidden",
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.field,
    backgroundColor: colors.qrInk,
  },
  torch: {
    position: "absolute",
    right: space.sm,
    bottom: 6,
    width: TORCH,
    height: TORCH,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: colors.quietFill,
  },
  lit: { backgroundColor: colors.action },
}));
