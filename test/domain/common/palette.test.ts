import { describe, expect, it } from "vitest";
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from "@/domain/common/palette";

type Role = keyof Palette;
type Pair = [front: Role, back: Role];

function luminance(hex: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((at) => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one: string, other: string): number {
  const ratio = (luminance(one) + 0.05) / (luminance(other) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

function pairs(fronts: Role[], backs: Role[]): Pair[] {
  return fronts.flatMap((front) => backs.map((back): Pair => [front, back]));
}

const GROUNDS: Role[] = ["page", "panel", "card", "well", "field"];
const TEXT: Pair[] = [
  ...pairs(["ink", "inkSoft", "inkFaint", "actionInk", "goodInk", "warnInk", "dangerInk"], GROUNDS),
  ...pairs(["onFill"], ["brand", "brandEnd", "action"]),
  ...pairs(["onFill"], ["goodFill", "warnFill", "dangerFill", "quietFill"]),
  ...pairs(["ink", "inkSoft"], ["actionTint", "goodTint", "warnTint", "dangerTint", "quietTint"]),
  ["actionInk", "actionTint"],
  ["goodInk", "goodTint"],
  ["warnInk", "warnTint"],
  ["dangerInk", "dangerTint"],
  ["ink", "mint"],
];

describe.each([
  ["light", LIGHT_PALETTE],
  ["dark", DARK_PALETTE],
])("the %s palette meets WCAG AA", (_name, palette) => {
  const below = (least: number, all: Pair[]): Pair[] =>
    all.filter(([front, back]) => contrast(palette[front], palette[back]) < least);

  it("gives text a contrast of 4.5", () => {
    expect(below(4.5, TEXT)).toEqual([]);
  });

  it("gives input outlines a contrast of 3", () => {
    expect(below(3, pairs(["fieldEdge"], GROUNDS))).toEqual([]);
  });
});
