import type { ReactNode } from "react";

import { AddPenaltyScreen } from "@/components/AddPenaltyScreen";
import { AuditLogScreen } from "@/components/AuditLogScreen";
import { BillDetailScreen } from "@/components/BillDetailScreen";
import { BillListScreen } from "@/components/BillListScreen";
import { NewBillScreen } from "@/components/NewBillScreen";
import { PayerDetailScreen } from "@/components/PayerDetailScreen";
import { PayerFormScreen } from "@/components/PayerFormScreen";
import { PenaltyRulesScreen } from "@/components/PenaltyRulesScreen";
import { SearchPayerScreen } from "@/components/SearchPayerScreen";
import { StreamsScreen } from "@/components/StreamsScreen";
import { UsersScreen } from "@/components/UsersScreen";
import { ZonesScreen } from "@/components/ZonesScreen";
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
      <Stack.Screen name="SearchPayer" component={SearchPayerScreen} />
      <Stack.Screen name="PayerForm" component={PayerFormScreen} />
      <Stack.Screen name="PayerDetail" component={PayerDetailScreen} />
      <Stack.Screen name="NewBill" component={NewBillScreen} />
      <Stack.Screen name="BillDetail" component={BillDetailScreen} />
      <Stack.Screen name="BillList" component={BillListScreen} />
      <Stack.Screen name="AddPenalty" component={AddPenaltyScreen} />

      {/* Payments and receipts */}

      {isOfficial && (
        <>
          {/* Review and statements */}

          {/* Admin */}
          <Stack.Screen name="Streams" component={StreamsScreen} />
          <Stack.Screen name="PenaltyRules" component={PenaltyRulesScreen} />
          <Stack.Screen name="Zones" component={ZonesScreen} />
          <Stack.Screen name="Users" component={UsersScreen} />
          <Stack.Screen name="AuditLog" component={AuditLogScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
