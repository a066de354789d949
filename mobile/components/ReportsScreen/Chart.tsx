import { CENTS_PER_SHILLING, formatKes } from "@county-revenue/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { BarChart } from "react-native-gifted-charts";

import { Button, Column, IconButton, Row, Text } from "@/components/Shared";
import { AXIS_SECTIONS, axisStep, type Bar } from "@/lib/reports/charts";
import { useTheme } from "@/lib/theme";
import { useStyles } from "./style";

const PLOT_HEIGHT = 160;
const AXIS_WIDTH = 44;
const TICK_WIDTH = 44;
const WIDEST_BAR = 40;

type Props<Item> = { bars: Item[]; onNarrow?: (bar: Item) => void };

/** The arrows reach bars too thin for a thumb, and read each one out as text. */
export function Chart<Item extends Bar>({ bars, onNarrow }: Props<Item>): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [picked, setPicked] = useState<string>();
  const largest = Math.max(0, ...bars.map((bar) => bar.cents));
  const selected = bars.find((bar) => bar.name === picked) ?? bars.find((bar) => bar.cents === largest);
  if (!selected || largest === 0) return <Text tone="neutral">{t("reports.nothing")}</Text>;

  const index = bars.indexOf(selected);
  const step = axisStep(largest / CENTS_PER_SHILLING);
  const plot = width - AXIS_WIDTH;
  const slot = plot / bars.length;
  const barWidth = Math.min(slot * 0.7, WIDEST_BAR);
  const gap = slot - barWidth;
  const barsPerTick = Math.ceil(TICK_WIDTH / slot);
  const short = (value: number): string =>
    value >= 1e6
      ? t("reports.millions", { value: value / 1e6 })
      : value >= 1e3
        ? t("reports.thousands", { value: value / 1e3 })
        : String(value);

  return (
    <Column>
      <Row>
        <Column gap={0} style={styles.fill} aria-live="polite">
          <Text variant="small" tone="neutral">
            {selected.name}
          </Text>
          <Text variant="figure">{formatKes(selected.cents)}</Text>
        </Column>
        <IconButton
          icon="chevron-back"
          label={t("reports.previousBar")}
          disabled={index === 0}
          onPress={() => setPicked(bars[index - 1]?.name)}
        />
        <IconButton
          icon="chevron-forward"
          label={t("reports.nextBar")}
          disabled={index === bars.length - 1}
          onPress={() => setPicked(bars[index + 1]?.name)}
        />
      </Row>
      <View testID="plot" onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {plot > 0 && (
          <>
            <BarChart
              data={bars.map((bar) => ({
                value: bar.cents / CENTS_PER_SHILLING,
                frontColor: bar === selected ? colors.accent : colors.underline,
                onPress: () => setPicked(bar.name),
              }))}
              width={plot}
              height={PLOT_HEIGHT}
              barWidth={barWidth}
              spacing={gap}
              // The library doubles any first gap on the web, so the labels move instead.
              initialSpacing={0}
              endSpacing={0}
              barBorderTopLeftRadius={4}
              barBorderTopRightRadius={4}
              maxValue={step * AXIS_SECTIONS}
              noOfSections={AXIS_SECTIONS}
              yAxisLabelTexts={Array.from({ length: AXIS_SECTIONS + 1 }, (_, tick) => short(tick * step))}
              yAxisLabelWidth={AXIS_WIDTH}
              yAxisThickness={0}
              yAxisTextStyle={styles.tick}
              xAxisColor={colors.border}
              xAxisLabelsHeight={0}
              rulesColor={colors.border}
              disableScroll
            />
            <Row gap={0} style={{ marginLeft: AXIS_WIDTH - gap / 2 }}>
              {bars.map(
                (bar, at) =>
                  at % barsPerTick === 0 &&
                  at + barsPerTick <= bars.length && (
                    <Text
                      key={at}
                      variant="caption"
                      tone="neutral"
                      numberOfLines={1}
                      centered={barsPerTick === 1}
                      style={{ width: slot * barsPerTick }}
                    >
                      {bar.tick}
                    </Text>
                  ),
              )}
            </Row>
          </>
        )}
      </View>
      {onNarrow && (
        <Button
          compact
          variant="link"
          label={t("reports.narrow", { name: selected.name })}
          onPress={() => onNarrow(selected)}
        />
      )}
    </Column>
  );
}
