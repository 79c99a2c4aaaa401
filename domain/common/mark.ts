/** Gatelight's mark as SVG geometry: a gate under an arch, with a light above it. */
export const MARK = {
  viewBox: "0 0 100 100",
  arch: "M26 77V45a24 24 0 0 1 48 0v32",
  archWidth: 7,
  bars: "M39 64v14.25M50 61v17.25M61 64v14.25",
  barWidth: 4.5,
  light: { cx: 50, cy: 42.5, r: 7 },
  glowRadius: 12,
};
