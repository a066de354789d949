import type { ReactNode } from "react";

import { makeStyles, radius, size, type Tone } from "@/lib/theme";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type Props = {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => unknown;
  tone?: Tone;
  /** Without the disc, for use inside a field or row. */
  plain?: boolean;
  disabled?: boolean;
};

export function IconButton({ icon, label, onPress, tone, plain, disabled }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => void onPress()}
      disabled={disabled}
      style={[styles.target, !plain && styles.disc, disabled && styles.disabled]}
    >
      <Icon name={icon} size={22} tone={tone} />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  target: {
    width: size.touch,
    height: size.touch,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  disc: { backgroundColor: colors.raised, borderWidth: 1, borderColor: colors.border },
  disabled: { opacity: 0.4 },
}));
