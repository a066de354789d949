import { useNavigation } from "@react-navigation/native";

import type { AppNavigation } from "@/navigation/routes";

/** Back to where the next payment starts: Quick Pay if this one began there, or else Home. */
export function useNextCustomer(): () => void {
  const navigation = useNavigation<AppNavigation>();
  return () => {
    if (navigation.getState().routes.some(({ name }) => name === "QuickPay")) navigation.popTo("QuickPay");
    else navigation.popTo("Tabs", { screen: "Home" });
  };
}
