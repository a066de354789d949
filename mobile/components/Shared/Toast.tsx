import { createContext, useContext, useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { announce } from "@/lib/device/announce";
import { makeStyles, radius, size, space, useTheme, type Tone } from "@/lib/theme";
import { Icon } from "./Icon";
import { TONE_ICONS } from "./Notice";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const BRIEF_MS = 3500;
const LONG_MS = 8000;
const MOST_AT_ONCE = 3;
/** Toasts hang below the header, clear of Back, the footer's buttons and the keyboard. */
const HEADER_CLEARANCE = 72;

type Toast = { message: string; tone?: Tone; action?: { label: string; onPress: () => void } };
type ShowToast = (toast: Toast) => void;

const ToastContext = createContext<ShowToast>(() => {});

export function useToast(): ShowToast {
  return useContext(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [toasts, setToasts] = useState<Toast[]>([]);
  const [{ show, dismiss }] = useState(() => ({
    show: (toast: Toast) =>
      setToasts((all) => [...all.filter(({ message }) => message !== toast.message), toast]),
    dismiss: (toast: Toast) => setToasts((all) => all.filter((other) => other !== toast)),
  }));

  return (
    <ToastContext value={show}>
      {children}
      <View style={[styles.stack, { top: top + HEADER_CLEARANCE }]}>
        {toasts.slice(0, MOST_AT_ONCE).map((toast) => (
          <ToastCard key={toast.message} toast={toast} dismiss={dismiss} />
        ))}
      </View>
    </ToastContext>
  );
}

function ToastCard({ toast, dismiss }: { toast: Toast; dismiss: ShowToast }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { message, tone = "good", action } = toast;

  useEffect(() => {
    announce(toast.message);
    const timer = setTimeout(() => dismiss(toast), toast.action || toast.tone === "bad" ? LONG_MS : BRIEF_MS);
    return () => clearTimeout(timer);
  }, [toast, dismiss]);

  return (
    <Touchable
      testID="toast"
      style={[styles.toast, { backgroundColor: colors.tint[tone], borderColor: colors.ink[tone] }]}
      onPress={() => {
        dismiss(toast);
        action?.onPress();
      }}
    >
      <Icon name={TONE_ICONS[tone]} size={22} tone={tone} />
      <Text style={styles.message}>{message}</Text>
      {action && (
        <Text variant="strong" tone={tone}>
          {action.label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  stack: {
    position: "absolute",
    left: space.gutter,
    right: space.gutter,
    alignItems: "center",
    gap: space.sm,
    pointerEvents: "box-none",
  },
  toast: {
    maxWidth: "100%",
    minHeight: size.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: space.gutter,
    paddingVertical: space.gap,
    borderRadius: radius.tile,
    borderWidth: 1,
    boxShadow: `0 10px 24px -10px ${colors.scrim}`,
  },
  message: { flexShrink: 1 },
}));
