import type { ReactNode } from "react";
import { Pressable, View, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

type Props = Omit<PressableProps, "style" | "children"> & {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

const PRESSED = { opacity: 0.65 };

/** A button that dims while pressed. With no `onPress` it is a plain view. */
export function Touchable({ style, children, ...rest }: Props): ReactNode {
  if (!rest.onPress) {
    return (
      <View style={style} testID={rest.testID}>
        {children}
      </View>
    );
  }
  return (
    <Pressable role="button" style={({ pressed }) => [style, pressed && PRESSED]} {...rest}>
      {children}
    </Pressable>
  );
}
