import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { size, typeScale, useTheme } from "@/lib/theme";
import type { DateFieldProps } from "./DateField";
import { FieldFrame } from "./FieldFrame";
import { useStyles } from "./style";

/** Without a limit, browsers let a year run to six digits. */
const LAST_DATE = "9999-12-31";

export function DateField({ value, onChange, min, max = LAST_DATE, ...frame }: DateFieldProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame {...frame}>
      <View style={[styles.line, focused && styles.focused, Boolean(frame.error) && styles.invalid]}>
        <input
          type="date"
          aria-label={frame.label}
          aria-invalid={Boolean(frame.error)}
          {...{ value, min, max }}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={{
            flex: 1,
            minWidth: 0,
            height: size.control - 2,
            padding: 0,
            border: 0,
            outline: 0,
            background: "none",
            color: colors.text,
            font: `500 ${typeScale.heading.fontSize}px -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`,
          }}
        />
      </View>
    </FieldFrame>
  );
}
