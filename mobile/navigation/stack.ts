import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";

import type { StackParams } from "./routes";

export const Stack = createNativeStackNavigator<StackParams>();

/** Each screen draws its own header, with the kit's `Screen`. */
export const stackOptions: NativeStackNavigationOptions = { headerShown: false };
