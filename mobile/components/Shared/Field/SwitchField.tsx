import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";

import { space } from "@/lib/theme";
import { PillSwitch } from "../Pills";
import { FieldFrame, type FieldFrameProps } from "./FieldFrame";

type Props<Value extends string> = FieldFrameProps & ComponentProps<typeof PillSwitch<Value>>;

/** A `PillSwitch` in a form, with its label and any hint. */
export function SwitchField<Value extends string>({ error, hint, style, ...pills }: Props<Value>): ReactNode {
  return (
    <FieldFrame {...{ label: pills.label, error, hint, style }}>
      <View style={{ marginTop: space.sm }}>
        <PillSwitch {...pills} />
      </View>
    </FieldFrame>
  );
}
