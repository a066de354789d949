import { makeStyles, space } from "@/lib/theme";

export const useStyles = makeStyles(() => ({
  who: { alignItems: "center", gap: space.xs, paddingVertical: space.sm },
  name: { marginTop: space.sm },
  entry: { paddingVertical: space.gap },
  signOut: { marginTop: space.sm },
}));
