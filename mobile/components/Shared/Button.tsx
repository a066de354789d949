import type { ReactNode } from "react";
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from "react-native";

import { makeStyles, radius, size, space, useTheme } from "@/lib/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props = {
  label: string;
  onPress: () => unknown;
  variant?: "primary" | "secondary" | "danger" | "link";
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  /** Shown under the button while it is disabled, to say why. */
  disabledHint?: string;
  /** Its share of the spare width in a row of buttons, such as a footer. */
  grow?: number;
  compact?: boolean;
  accessibilityLabel?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button(props: Props): ReactNode {
  const { label, variant = "primary", icon, loading = false, disabled = false, disabledHint, grow } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const inks = {
    primary: colors.onButton,
    secondary: colors.text,
    danger: colors.ink.bad,
    link: colors.ink.accent,
  };
  const color = disabled ? colors.secondary : inks[variant];
  const hint = disabled ? disabledHint : undefined;

  return (
    <View style={[styles.frame, { flexGrow: grow }, props.style]}>
      <Touchable
        onPress={() => void props.onPress()}
        disabled={disabled || loading}
        aria-busy={loading}
        aria-label={props.accessibilityLabel ?? label}
        accessibilityHint={hint}
        testID={props.testID}
        style={[
          styles.pill,
          props.compact && styles.compact,
          styles[variant],
          disabled && variant !== "link" && styles.disabled,
        ]}
      >
        {loading ? (
          <ActivityIndicator aria-hidden color={color} />
        ) : (
          icon && <Icon name={icon} color={color} />
        )}
        <Text
          variant={props.compact ? "body" : "strong"}
          centered
          style={[styles.label, { color }, variant === "primary" && styles.mainLabel]}
        >
          {label}
        </Text>
      </Touchable>
      {hint ? (
        <Text variant="small" tone="neutral" centered>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** Buttons side by side, which wrap onto more lines when large text needs the room. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-start", gap: space.sm },
  frame: { gap: space.xs, maxWidth: "100%" },
  pill: {
    minHeight: size.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: 20,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: "transparent",
  },
  compact: { minHeight: size.touch, paddingHorizontal: space.gutter },
  primary: { backgroundColor: colors.button },
  secondary: { backgroundColor: colors.raised, borderColor: colors.border },
  danger: { backgroundColor: colors.tint.bad, borderColor: colors.border },
  link: { minHeight: size.touch, paddingHorizontal: space.sm },
  disabled: { backgroundColor: colors.tint.neutral, borderColor: "transparent" },
  label: { flexShrink: 1, fontWeight: "500" },
  mainLabel: { fontWeight: "600" },
}));
