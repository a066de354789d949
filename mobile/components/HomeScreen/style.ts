import { makeStyles, radius, space } from "@/lib/theme";

export const useStyles = makeStyles((colors) => ({
  hero: {
    alignItems: "center",
    gap: 2,
    paddingTop: space.gap,
    paddingBottom: space.xs,
    minHeight: 110,
    justifyContent: "center",
  },
  shortcuts: { justifyContent: "space-evenly", alignItems: "flex-start", paddingVertical: space.xs },
  shortcut: { flex: 1, maxWidth: 104, alignItems: "center", gap: 6 },
  disc: {
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  shortcutLabel: { fontWeight: "500" },
  sectionTitle: { marginTop: space.sm, marginLeft: space.xs },
  none: { paddingVertical: space.gap },
}));
