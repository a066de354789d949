import { makeStyles, radius, size, space } from "@/lib/theme";

export const useStyles = makeStyles((colors) => ({
  hero: { alignItems: "center", gap: space.xs, paddingTop: space.xs },
  marks: { justifyContent: "center", marginTop: space.xs },
  progress: { alignSelf: "stretch", gap: 6, marginTop: space.sm },
  actions: { alignItems: "flex-start", justifyContent: "center", gap: 0, paddingVertical: space.xs },
  action: {
    flexGrow: 1,
    flexBasis: 72,
    maxWidth: 120,
    alignItems: "center",
    gap: 6,
    padding: space.xs,
    borderRadius: radius.tile,
  },
  disc: {
    width: size.control,
    height: size.control,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.tint.accent,
  },
  idleDisc: { backgroundColor: colors.tint.neutral },
  payer: { paddingVertical: 0 },
  cancel: { marginTop: space.sm },
}));
