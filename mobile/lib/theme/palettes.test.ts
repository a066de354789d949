import { palettes, type Tone } from "./palettes";

const channels = (hex: string) => hex.match(/\w\w/g)!.map((pair) => parseInt(pair, 16) / 255);

function over(top: string, bottom: string) {
  const alpha = channels(top)[3] ?? 1;
  return channels(bottom).map((value, i) => channels(top)[i] * alpha + value * (1 - alpha));
}

function luminance(rgb: number[]) {
  const [r, g, b] = rgb.map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(ink: string, surface: number[]) {
  const both = [luminance(channels(ink)), luminance(surface)];
  return (Math.max(...both) + 0.05) / (Math.min(...both) + 0.05);
}

describe.each(Object.entries(palettes))("the %s theme", (_name, colors) => {
  const unreadable = (inks: string[], surface: number[]) =>
    inks.filter((ink) => contrast(ink, surface) < 4.5);
  const plain = [colors.text, colors.secondary];

  it.each(["ground", "card", "raised", "glow"] as const)("keeps all text at 4.5:1 on the %s", (surface) => {
    expect(
      unreadable([...plain, ...Object.values(colors.ink)], over(colors[surface], colors.ground)),
    ).toEqual([]);
  });

  it.each(Object.keys(colors.tint) as Tone[])("keeps text at 4.5:1 on %s pills and tiles", (tone) => {
    expect(unreadable([...plain, colors.ink[tone]], channels(colors.tint[tone]))).toEqual([]);
  });

  it.each(["#000000", "#ffffff"])("keeps the header's text at 4.5:1 while %s scrolls under it", (under) => {
    expect(unreadable(plain, over(colors.header, under))).toEqual([]);
  });

  it("keeps labels at 4.5:1 on filled controls", () => {
    expect(unreadable([colors.onAccent], channels(colors.accent))).toEqual([]);
    expect(unreadable([colors.onButton], channels(colors.button))).toEqual([]);
  });

  it.each(["ground", "card", "raised"] as const)("keeps a field's underline at 3:1 on the %s", (surface) => {
    expect(contrast(colors.underline, channels(colors[surface]))).toBeGreaterThanOrEqual(3);
  });
});
