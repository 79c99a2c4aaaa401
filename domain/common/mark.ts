/** Gatelight's mark as SVG geometry: a barred gate in an arch, under a lit fanlight. */
export const MARK = {
  viewBox: "0 0 100 100",
  arch: "M26 77V45a24 24 0 0 1 48 0v32",
  archWidth: 7,
  bars: "M38.6 56v22.5M50 56v22.5M61.4 56v22.5M26 63.5h48",
  barWidth: 4,
  light: "M36 48a2 2 0 0 1-2-2v-1a16 16 0 0 1 32 0v1a2 2 0 0 1-2 2z",
};
