import { type ReactNode, type Ref, useImperativeHandle, useRef } from "react";
import { Platform, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import Svg, { G, Path, Rect, Text } from "react-native-svg";
import { displayCode } from "@/domain/common/codes";
import { MARK } from "@/domain/common/mark";
import { LIGHT_PALETTE as PAINT } from "@/domain/common/palette";
import type { Ticket } from "@/domain/passes/share";
import { makeStyles } from "@/src/theme";
import { wrapText } from "./wrap-text";

const WIDTH = 280;
const MARGIN = 14;
const HEAD = 52;
const MODULE = 8;
const QR_SIZE = 21 * MODULE;
const QR_TOP = HEAD + 4 * MODULE;
const CODE_BASELINE = QR_TOP + QR_SIZE + 4 * MODULE + 20;
/** iOS draws at the view's own size and the screen's density. The others draw at the size asked for. */
const EXPORT_SCALE = Platform.OS === "ios" ? 1 : 3;
/** The device's own faces, since a browser exports an SVG without the page's fonts. */
const SANS = Platform.select({
  ios: "System",
  web: "system-ui, sans-serif",
  default: "sans-serif",
});
const MONO = Platform.select({ ios: "Menlo", default: "monospace" });

export interface PictureHandle {
  toBase64Png: () => Promise<string>;
}

interface Props {
  ticket: Ticket;
  ref: Ref<PictureHandle>;
}

/** A ticket as a picture, always light. It must be on screen: Android exports only what it has drawn. */
export function TicketPicture({ ticket, ref }: Props): ReactNode {
  const styles = useStyles();
  const svg = useRef<Svg>(null);

  const [place = "", ...details] = ticket.lines;
  const paragraphs = [
    { text: ticket.title, fontSize: 12, fontWeight: "normal", fill: PAINT.inkSoft, gap: 7 },
    { text: place, fontSize: 16, fontWeight: "bold", fill: PAINT.actionInk, gap: 12 },
    ...details.map((text) => ({
      text,
      fontSize: 12,
      fontWeight: "normal",
      fill: PAINT.ink,
      gap: 3,
    })),
  ];
  const lines = [];
  let y = CODE_BASELINE;
  for (const { text, gap, ...type } of paragraphs) {
    y += gap;
    for (const line of wrapText(text, (WIDTH - 2 * MARGIN) / type.fontSize)) {
      y += type.fontSize + 4;
      lines.push(
        <Text key={y} x={WIDTH / 2} y={y} textAnchor="middle" fontFamily={SANS} {...type}>
          {line}
        </Text>,
      );
    }
  }
  const height = y + 24;

  useImperativeHandle(ref, () => ({
    toBase64Png: () =>
      new Promise((resolve, reject) => {
        svg.current?.toDataURL(
          (png) => (png ? resolve(png) : reject(new Error("The picture could not be drawn"))),
          { width: WIDTH * EXPORT_SCALE, height: height * EXPORT_SCALE },
        );
      }),
  }));

  return (
    <View accessible role="img" aria-label={`Picture: ${ticket.title}`} style={styles.frame}>
      <Svg ref={svg} width={WIDTH} height={height} viewBox={`0 0 ${WIDTH} ${height}`}>
        <Rect width={WIDTH} height={height} fill={PAINT.qrPaper} />
        <Rect width={WIDTH} height={HEAD} fill={PAINT.brand} />
        <G transform="translate(72 5) scale(0.42)">
          <G fill="none" stroke={PAINT.onFill} strokeLinecap="round">
            <Path d={MARK.arch} strokeWidth={MARK.archWidth} />
            <Path d={MARK.bars} strokeWidth={MARK.barWidth} />
          </G>
          <Path d={MARK.light} fill={PAINT.lamp} />
        </G>
        <Text x={114} y={33} fontSize={18} fontFamily={SANS} fontWeight="bold" fill={PAINT.onFill}>
          Gatelight
        </Text>
        <G transform={`translate(${(WIDTH - QR_SIZE) / 2} ${QR_TOP})`}>
          <QRCode
            value={ticket.code}
            size={QR_SIZE}
            ecl="Q"
            color={PAINT.qrInk}
            backgroundColor={PAINT.qrPaper}
          />
        </G>
        <Text
          x={WIDTH / 2}
          y={CODE_BASELINE}
          textAnchor="middle"
          fontSize={28}
          fontFamily={MONO}
          fontWeight="bold"
          fill={PAINT.ink}
        >
          {displayCode(ticket.code)}
        </Text>
        {lines}
      </Svg>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  frame: {
    alignSelf: "center",
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.edge,
    borderRadius: radius.card,
  },
}));
