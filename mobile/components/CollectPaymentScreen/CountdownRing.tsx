import { PROMPT_TIMEOUT_MS, promptExpiry, SECOND_MS } from "@county-revenue/core";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { Text } from "@/components/Shared";
import { useServerClock } from "@/context/SessionContext";
import { useTheme } from "@/lib/theme";
import { RING_SIZE, RING_STROKE, useStyles } from "./style";

/** A tick moves the arc under two points, which looks smooth and costs a cheap phone little. */
const TICK_MS = 250;
const LOW_SECONDS = 15;
const CENTRE = RING_SIZE / 2;
const RADIUS = (RING_SIZE - RING_STROKE) / 2;
const LENGTH = 2 * Math.PI * RADIUS;

/** Counts down by the server's clock. It only shows time: the server says when a prompt has timed out. */
export function CountdownRing({ sentAt }: { sentAt: string }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const clock = useServerClock();
  const [now, setNow] = useState(() => clock.now().getTime());

  useEffect(() => {
    const ticker = setInterval(() => setNow(clock.now().getTime()), TICK_MS);
    return () => clearInterval(ticker);
  }, [clock]);

  const left = Math.min(Math.max(promptExpiry(sentAt).getTime() - now, 0), PROMPT_TIMEOUT_MS);
  const seconds = Math.ceil(left / SECOND_MS);
  const circle = { cx: CENTRE, cy: CENTRE, r: RADIUS, strokeWidth: RING_STROKE, fill: "none" };

  return (
    <View
      accessible
      role="timer"
      aria-label={t("collect.waiting.timer", { count: seconds })}
      style={styles.ring}
    >
      <View style={styles.arc}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...circle} stroke={colors.track} />
          {left > 0 && (
            <Circle
              {...circle}
              stroke={seconds > LOW_SECONDS ? colors.accent : colors.ink.warning}
              strokeLinecap="round"
              strokeDasharray={[(LENGTH * left) / PROMPT_TIMEOUT_MS, LENGTH]}
            />
          )}
        </Svg>
      </View>
      <Text variant="hero">{seconds}</Text>
      <Text variant="small" tone="neutral" maxFontSizeMultiplier={1.5}>
        {t(seconds > 0 ? "collect.waiting.seconds" : "collect.waiting.checking")}
      </Text>
    </View>
  );
}
