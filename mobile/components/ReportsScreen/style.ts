import { makeStyles, typeScale } from "@/lib/theme";

export const useStyles = makeStyles((colors) => ({
  fill: { flex: 1, minWidth: 0 },
  columns: { flexDirection: "row", alignItems: "flex-start" },
  tick: { ...typeScale.caption, color: colors.secondary },
}));
