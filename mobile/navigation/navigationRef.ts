import { createNavigationContainerRef } from "@react-navigation/native";

import type { StackParams } from "./routes";

/** For navigating from outside a screen, as a toast's action does. */
export const navigationRef = createNavigationContainerRef<StackParams>();
