import { REPORT_PERIODS } from "@county-revenue/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Chip, Column, DateField, Notice, PickerSheet, PillSwitch, Row } from "@/components/Shared";
import { useSession } from "@/context/SessionContext";
import { errorMessage } from "@/lib/errorMessage";
import type { Dimension, ReportsController } from "@/lib/hooks/useReportsController";
import { useChoices } from "@/lib/hooks/useReportsController/useChoices";
import { useStyles } from "./style";

const DIMENSIONS: Dimension[] = ["stream", "zone", "collector", "channel"];

export function Filters({ controller }: { controller: ReportsController }): ReactNode {
  const { period, setPeriod, custom, setRange, chosen, narrow } = controller;
  const styles = useStyles();
  const { t } = useTranslation();
  const { isOfficial } = useSession();
  const [picking, setPicking] = useState<Dimension>();
  const { choices, error } = useChoices(picking);
  return (
    <Column>
      <PillSwitch
        label={t("reports.period")}
        options={REPORT_PERIODS.map((value) => ({ value, label: t(`reports.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      {period === "custom" && (
        <Row>
          {(["from", "to"] as const).map((end) => (
            <Column key={end} style={styles.fill}>
              <DateField
                label={t(`reports.${end}`)}
                value={custom[end]}
                onChange={(day) => setRange({ ...custom, [end]: day })}
              />
            </Column>
          ))}
        </Row>
      )}
      <Row wrap>
        {DIMENSIONS.filter((dimension) => isOfficial || dimension !== "collector").map((dimension) => {
          const choice = chosen[dimension];
          return choice ? (
            <Chip key={dimension} label={choice.label} onRemove={() => narrow(dimension, undefined)} />
          ) : (
            <Chip
              key={dimension}
              icon="add"
              label={t(`reports.filters.${dimension}`)}
              onPress={() => setPicking(dimension)}
            />
          );
        })}
      </Row>
      <Notice tone="warning" message={error ? errorMessage(error) : undefined} />
      {picking && (
        <PickerSheet
          visible
          title={t(`reports.filters.${picking}`)}
          options={choices}
          value={chosen[picking]?.value}
          onChange={(value: string) =>
            narrow(
              picking,
              choices.find((choice) => choice.value === value),
            )
          }
          onClose={() => setPicking(undefined)}
        />
      )}
    </Column>
  );
}
