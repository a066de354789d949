import { endOfMonth, formatDay, MONTH_NAMES, type DayRange, type Report } from "@county-revenue/core";

export type Bar = { name: string; tick: string; cents: number };
type Trend = { unit: "hour" | "day" | "month"; bars: (Bar & { range?: DayRange })[] };

const MOST_DAILY_BARS = 62;
export const AXIS_SECTIONS = 4;

/** The smallest round step, in whole shillings, whose ticks reach `largest`. */
export function axisStep(largest: number): number {
  const least = Math.max(largest / AXIS_SECTIONS, 1);
  const power = 10 ** Math.floor(Math.log10(least));
  return power * ([1, 2, 5].find((factor) => factor * power >= least) ?? 10);
}

export function trendOf({ byHour, byDay, range }: Report): Trend {
  if (byHour.length > 0) {
    const bars = byHour.map(({ hour, collectedCents: cents }) => {
      const name = `${String(hour).padStart(2, "0")}:00`;
      return { name, tick: name, cents };
    });
    return { unit: "hour", bars };
  }
  if (byDay.length <= MOST_DAILY_BARS) {
    const bars = byDay.map(({ date, collectedCents: cents }) => ({
      name: formatDay(date),
      tick: String(Number(date.slice(8))),
      cents,
      range: { from: date, to: date },
    }));
    return { unit: "day", bars };
  }
  const months = new Map<string, Trend["bars"][number]>();
  for (const { date, collectedCents } of byDay) {
    const tick = MONTH_NAMES[Number(date.slice(5, 7)) - 1] ?? "";
    const name = `${tick} ${date.slice(0, 4)}`;
    const end = endOfMonth(date);
    const bar = months.get(name) ?? {
      name,
      tick,
      cents: 0,
      range: { from: date, to: end < range.to ? end : range.to },
    };
    bar.cents += collectedCents;
    months.set(name, bar);
  }
  return { unit: "month", bars: [...months.values()] };
}
