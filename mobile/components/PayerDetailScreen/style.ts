import { makeStyles, space } from "@/lib/theme";

export const useStyles = makeStyles(() => ({
  who: { flex: 1 },
  hero: { gap: space.gutter },
  group: { marginTop: space.sm, marginLeft: space.xs },
  problem: { width: "100%" },
}));
