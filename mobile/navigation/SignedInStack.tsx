import type { ReactNode } from "react";

import { useSession } from "@/context/SessionContext";
import { Stack, stackOptions } from "./stack";
import { Tabs } from "./Tabs";

/** Every screen behind Sign-in. Providers that need the session wrap the navigator here. */
export function SignedInStack(): ReactNode {
  const { isOfficial } = useSession();
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Tabs" component={Tabs} />

      {/* Payers and bills */}

      {/* Payments and receipts */}

      {isOfficial && (
        <>
          {/* Review and statements */}

          {/* Admin */}
        </>
      )}
    </Stack.Navigator>
  );
}
