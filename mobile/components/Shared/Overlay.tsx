import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { makeStyles, space } from "@/lib/theme";

type Props = {
  label: string;
  visible: boolean;
  centered?: boolean;
  onClose: () => void;
  onShow?: () => void;
  children: ReactNode;
};

/** The dimmed layer under a sheet or dialog. A tap on it, Back or Escape closes it. */
export function Overlay({ label, visible, centered, onClose, onShow, children }: Props): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
      onShow={onShow}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.stage, { paddingTop: top + space.lg }, centered && styles.centered]}>
          {children}
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  centered: { justifyContent: "center", padding: space.lg },
  outside: { position: "absolute", inset: 0, zIndex: -1, cursor: "auto" },
}));
