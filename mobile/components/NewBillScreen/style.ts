import { makeStyles, space } from "@/lib/theme";

export const useStyles = makeStyles(() => ({
  form: { gap: 20 },
  payer: { paddingVertical: 0 },
  pair: { alignItems: "flex-start", gap: space.gutter },
  quantity: { flexGrow: 1, flexBasis: 96 },
  dueDate: { flexGrow: 2, flexBasis: 160 },
  total: { flexGrow: 1, flexShrink: 1, alignSelf: "center" },
}));
