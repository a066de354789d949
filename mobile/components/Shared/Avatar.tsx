import type { ReactNode } from "react";
import { View } from "react-native";

import { radius, useTheme, type Tone } from "@/lib/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

type Props = { name?: string; icon?: IconName; tone?: Tone; size?: number; filled?: boolean };

/** A disc that holds a name's initial, or an icon. */
export function Avatar({ name = "", icon, tone = "accent", size = 40, filled }: Props): ReactNode {
  const { colors } = useTheme();
  const color = filled ? colors.onAccent : colors.ink[tone];
  const [initial = ""] = name.trim();
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radius.pill,
        backgroundColor: filled ? colors.accent : colors.tint[tone],
      }}
    >
      {icon ? (
        <Icon name={icon} size={size / 2} color={color} />
      ) : (
        <Text
          variant="strong"
          allowFontScaling={false}
          style={{ color, fontSize: size * 0.4, lineHeight: size * 0.6 }}
        >
          {initial.toUpperCase()}
        </Text>
      )}
    </View>
  );
}
