import type { ReactNode } from "react";
import { View } from "react-native";

import { makeStyles, size, space, type Tone } from "@/lib/theme";
import { Avatar } from "./Avatar";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Column, Divided } from "./Layout";
import { Heading, Text } from "./Text";
import { Touchable } from "./Touchable";

type DetailProps = {
  label: string;
  value?: string;
  tone?: Tone;
  /** For a total. */
  strong?: boolean;
  /** Follows the value: a pill or a copy button. */
  children?: ReactNode;
};

export function DetailRow({ label, value, tone, strong, children }: DetailProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.detail}>
      <Text tone={strong ? undefined : "neutral"} style={styles.detailLabel}>
        {label}
      </Text>
      <View style={styles.detailEnd}>
        {value !== undefined && (
          <Text
            selectable
            variant={strong ? "figure" : "amount"}
            tone={tone}
            style={[styles.value, !strong && styles.medium]}
          >
            {value}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

type RowProps = {
  title: string;
  subtitle?: string;
  /** Takes the place of the title's initial. */
  icon?: IconName;
  tone?: Tone;
  value?: string;
  /** Sits at the right, under any value: a status pill, say. */
  trailing?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  testID?: string;
};

function Titles({ title, subtitle, tone }: Pick<RowProps, "title" | "subtitle" | "tone">): ReactNode {
  return (
    <View style={useStyles().titles}>
      <Text variant="strong" tone={tone}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="small" tone="neutral">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

/** A payer, receipt or user in a list. */
export function ListRow(props: RowProps & { valueTone?: Tone }): ReactNode {
  const { title, subtitle, icon, tone, value, valueTone, trailing, ...press } = props;
  const styles = useStyles();
  return (
    <Touchable style={[styles.row, styles.listRow]} {...press}>
      <Avatar name={title} icon={icon} tone={tone} />
      <Titles title={title} subtitle={subtitle} />
      <View style={styles.end}>
        {value ? (
          <Text variant="amount" tone={valueTone} style={styles.value}>
            {value}
          </Text>
        ) : null}
        {trailing}
      </View>
    </Touchable>
  );
}

export function SettingsRow({ title, subtitle, icon, tone, value, trailing, ...press }: RowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable style={styles.row} {...press}>
      {icon && <Icon name={icon} tone={tone ?? "accent"} />}
      <Titles title={title} subtitle={subtitle} tone={tone} />
      {value ? (
        <Text tone="neutral" style={[styles.value, styles.end]}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {press.onPress && <Icon name="chevron-forward" size={18} tone="neutral" />}
    </Touchable>
  );
}

/** A card of rows with lines between them, under a small title. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Column gap={space.sm}>
      {title ? (
        <Heading variant="label" tone="neutral" style={styles.groupTitle}>
          {title}
        </Heading>
      ) : null}
      <Card style={styles.group}>
        <Divided>{children}</Divided>
      </Card>
    </Column>
  );
}

const useStyles = makeStyles(() => ({
  detail: { minHeight: 44, flexDirection: "row", alignItems: "center", gap: space.gutter },
  detailLabel: { maxWidth: "55%", paddingVertical: space.sm },
  detailEnd: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: space.xs,
  },
  value: { flexShrink: 1, textAlign: "right" },
  medium: { fontWeight: "500", paddingVertical: space.sm },
  row: {
    minHeight: size.control,
    flexDirection: "row",
    alignItems: "center",
    gap: space.gap,
    paddingVertical: space.sm,
  },
  listRow: { minHeight: 64, paddingVertical: space.gap },
  titles: { flex: 1, gap: 2 },
  end: { maxWidth: "50%", alignItems: "flex-end", gap: space.xs },
  groupTitle: { marginTop: space.sm, marginLeft: space.xs },
  group: { paddingVertical: space.xs },
}));
