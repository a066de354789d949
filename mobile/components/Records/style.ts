import { makeStyles, space } from "@/lib/theme";

export const useStyles = makeStyles(() => ({
  fill: { flex: 1 },
  top: { alignItems: "flex-start" },
  payer: {
    minHeight: 64,
    flexDirection: "row",
    alignItems: "center",
    gap: space.gap,
    paddingVertical: space.gap,
  },
  owing: { maxWidth: "55%", alignItems: "flex-end" },
  form: { gap: 20 },
}));
