import {
  DEFAULT_REPORT_PERIOD,
  nairobiDay,
  PAYMENT_CHANNELS,
  periodRange,
  type DayRange,
  type Report,
  type ReportFilters,
  type ReportPeriod,
} from "@county-revenue/core";
import { keepPreviousData, type UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import { useServerClock } from "@/context/SessionContext";
import { useApiQuery } from "@/lib/hooks/useApiQuery";

export type Dimension = "stream" | "zone" | "collector" | "channel";
export type Choice = { value: string; label: string };

export type ReportsController = {
  query: UseQueryResult<Report>;
  filters: ReportFilters;
  period: ReportPeriod;
  custom: DayRange;
  chosen: Partial<Record<Dimension, Choice>>;
  setPeriod: (period: ReportPeriod) => void;
  setRange: (range: DayRange) => void;
  narrow: (dimension: Dimension, choice: Choice | undefined) => void;
};

export function useReportsController(): ReportsController {
  const clock = useServerClock();
  const [period, setPeriod] = useState<ReportPeriod>(DEFAULT_REPORT_PERIOD);
  const [custom, setCustom] = useState(() => periodRange(DEFAULT_REPORT_PERIOD, nairobiDay(clock.now())));
  const [chosen, setChosen] = useState<ReportsController["chosen"]>({});
  const filters: ReportFilters = {
    period,
    ...(period === "custom" && { from: custom.from || undefined, to: custom.to || undefined }),
    stream: chosen.stream?.value,
    zone: chosen.zone?.value,
    collector: chosen.collector?.value,
    channel: PAYMENT_CHANNELS.find((channel) => channel === chosen.channel?.value),
  };
  const query = useApiQuery("getReport", filters, { placeholderData: keepPreviousData });

  return {
    query,
    filters,
    period,
    custom,
    chosen,
    setPeriod,
    setRange: (range) => {
      setCustom(range);
      setPeriod("custom");
    },
    narrow: (dimension, choice) => setChosen((others) => ({ ...others, [dimension]: choice })),
  };
}
