import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { makeStyles, space } from "@/lib/theme";

type Props = ViewProps & { gap?: number };

export function Column({ gap = space.gap, style, ...rest }: Props): ReactNode {
  return <View style={[{ gap }, style]} {...rest} />;
}

type RowProps = Props & { wrap?: boolean; spread?: boolean };

export function Row({ gap = space.sm, wrap, spread, style, ...rest }: RowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.row, { gap }, wrap && styles.wrap, spread && styles.spread, style]} {...rest} />
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** Its children, with a line between each two. */
export function Divided({ children }: { children: ReactNode }): ReactNode {
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** The large violet circle that runs off the top right corner of its parent. */
export function CornerCircle({ diameter = 380 }: { diameter?: number }): ReactNode {
  const place = { width: diameter, height: diameter, top: -0.3 * diameter, right: -0.42 * diameter };
  const styles = useStyles();
  return (
    <View style={styles.clip}>
      <View style={[styles.circle, place]} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
  divider: { height: 1, backgroundColor: colors.border },
  clip: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
  circle: { position: "absolute", borderRadius: "50%", backgroundColor: colors.glow },
}));
