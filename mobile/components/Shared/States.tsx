import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { errorMessage } from "@/lib/errorMessage";
import { makeStyles, space, useTheme, type Tone } from "@/lib/theme";
import { Avatar } from "./Avatar";
import { Button } from "./Button";
import type { IconName } from "./Icon";
import { Heading, Text } from "./Text";

export function LoadingState({ caption }: { caption?: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View role="status" style={useStyles().state}>
      <ActivityIndicator aria-hidden size="large" color={colors.ink.accent} />
      <Text tone="neutral">{caption ?? t("common.loading")}</Text>
    </View>
  );
}

type EmptyProps = {
  icon: IconName;
  title: string;
  hint?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => unknown };
};

export function EmptyState({ icon, title, hint, tone, action }: EmptyProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <Avatar icon={icon} tone={tone} size={64} />
      <Heading centered style={styles.words}>
        {title}
      </Heading>
      {hint ? (
        <Text tone="neutral" centered role={tone === "bad" ? "alert" : undefined} style={styles.words}>
          {hint}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="bad"
      title={t("common.couldNotLoad")}
      hint={errorMessage(error)}
      action={{ label: t("common.retry"), onPress: onRetry }}
    />
  );
}

type Loadable = { error: unknown; isFetching: boolean; refetch: () => unknown };

/** What to draw while a query has no data: the spinner, or its error with Retry. */
export function QueryState({ query }: { query: Loadable }): ReactNode {
  return query.error && !query.isFetching ? (
    <ErrorState error={query.error} onRetry={() => query.refetch()} />
  ) : (
    <LoadingState />
  );
}

const useStyles = makeStyles(() => ({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.gap,
    paddingVertical: space.xl,
    paddingHorizontal: space.gutter,
  },
  words: { maxWidth: 360 },
  action: { marginTop: space.sm, minWidth: 160 },
}));
