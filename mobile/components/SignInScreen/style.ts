import { makeStyles, space } from "@/lib/theme";

export const useStyles = makeStyles(() => ({
  column: { maxWidth: 440, justifyContent: "center", gap: space.gutter, padding: space.lg },
  brand: { alignItems: "center", gap: space.sm, marginBottom: space.gutter },
  mark: { width: 72, height: 72, marginBottom: space.sm },
  submit: { marginTop: space.sm },
}));
