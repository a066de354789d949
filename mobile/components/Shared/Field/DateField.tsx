import { formatDay } from "@county-revenue/core";
import DateTimePicker from "@react-native-community/datetimepicker";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform } from "react-native";

import { useTheme } from "@/lib/theme";
import { Button } from "../Button";
import { Sheet } from "../Sheet";
import { FieldButton, type FieldFrameProps } from "./FieldFrame";

/** Every date is `YYYY-MM-DD`, and an empty value is "". */
export type DateFieldProps = FieldFrameProps & {
  value: string;
  onChange: (date: string) => void;
  min?: string;
  max?: string;
};

// The pickers work in the phone's time zone, so a day goes in and comes out by the phone's calendar.
const toPicker = (date: string): Date => new Date(`${date}T12:00:00`);
const fromPicker = (at: Date): string =>
  new Date(Date.UTC(at.getFullYear(), at.getMonth(), at.getDate())).toISOString().slice(0, 10);

export function DateField({ value, onChange, min, max, ...frame }: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const shown = value ? toPicker(value) : new Date();
  const calendar = {
    value: shown,
    minimumDate: min ? toPicker(min) : undefined,
    maximumDate: max ? toPicker(max) : undefined,
  };

  function pick(at: Date): void {
    close();
    onChange(fromPicker(at));
  }

  return (
    <>
      <FieldButton
        {...frame}
        icon="calendar-outline"
        shown={value && formatDay(value)}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      {Platform.OS === "android" ? (
        open && <DateTimePicker {...calendar} onValueChange={(_event, at) => pick(at)} onDismiss={close} />
      ) : (
        <Sheet
          title={frame.label}
          visible={open}
          onClose={close}
          footer={<Button grow={1} label={t("common.done")} onPress={() => pick(shown)} />}
        >
          <DateTimePicker
            {...calendar}
            display="inline"
            accentColor={colors.ink.accent}
            onValueChange={(_event, at) => onChange(fromPicker(at))}
          />
        </Sheet>
      )}
    </>
  );
}
