/** Gatelight's colours. The app, the server's pages and the e-mails all wear these. */
export const LIGHT_PALETTE = {
  /** The ground of a screen. */
  page: "#FFFFFF",
  /** The sign-in card. */
  panel: "#F8F6FC",
  /** Cards, dialogs and sheets. */
  card: "#F8F6FC",
  /** The search box and neutral chips. */
  well: "#F8F9FA",
  /** Inputs, and tiles inside cards. */
  field: "#F8F9FA",
  edge: "#D9C8F8",
  fieldEdge: "#8E82A8",
  mint: "#C0EBC9",
  brand: "#6C3FC0",
  brandEnd: "#8262C1",
  /** Filled buttons. */
  action: "#6C3FC0",
  /** Violet text, icons and the focus ring. */
  actionInk: "#6C3FC0",
  /** A label on any solid fill. */
  onFill: "#FFFFFF",
  ink: "#212529",
  inkSoft: "#565E66",
  inkFaint: "#676F7C",
  goodInk: "#087527",
  warnInk: "#A34708",
  dangerInk: "#C80B0B",
  goodFill: "#087F2A",
  warnFill: "#B8500A",
  dangerFill: "#C80B0B",
  quietFill: "#565E66",
  /** The tints lie behind icons, initials and notices, under the ink of the same name. */
  actionTint: "#ECE3FC",
  goodTint: "#DFF5E4",
  warnTint: "#FDEEDC",
  dangerTint: "#FDE8E8",
  quietTint: "#EBEDF0",
  /** The light in the mark. */
  lamp: "#FFDD80",
  /** Scanners need black on white, also in the dark. */
  qrInk: "#000000",
  qrPaper: "#FFFFFF",
  scrim: "#140A2899",
  shadow: "#2A145A29",
};

export type Palette = typeof LIGHT_PALETTE;

export const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  page: "#0E0D0D",
  panel: "#261641",
  card: "#260C56",
  well: "#1F1F1F",
  field: "#130B22",
  edge: "#412674",
  fieldEdge: "#7F6BAE",
  mint: "#368070",
  action: "#834DE7",
  actionInk: "#B794F6",
  ink: "#FFFFFF",
  inkSoft: "#B0B0B0",
  inkFaint: "#969696",
  goodInk: "#4CC76A",
  warnInk: "#F59A52",
  dangerInk: "#F98080",
  actionTint: "#391C75",
  goodTint: "#12351F",
  warnTint: "#40240F",
  dangerTint: "#48161C",
  quietTint: "#302D3A",
  scrim: "#000000B3",
  shadow: "#00000080",
};
