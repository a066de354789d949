import { makeStyles, space } from "@/lib/theme";

export const useStyles = makeStyles(() => ({ entry: { gap: 2, paddingVertical: space.gap } }));
