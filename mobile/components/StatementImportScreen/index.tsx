import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, EmptyState, LoadingState, Notice, Screen } from "@/components/Shared";
import { LIMIT_MB, useStatementImportController } from "@/lib/hooks/useStatementImportController";
import { Reconciliation } from "./Reconciliation";

export function StatementImportScreen(): ReactNode {
  const { t } = useTranslation();
  const { fileName, result, importing, problem, online, choose, importAgain } =
    useStatementImportController();
  const footer = (
    <>
      {importAgain && (
        <Button
          grow={1}
          variant="secondary"
          label={t("statement.again")}
          disabled={!online || importing}
          onPress={importAgain}
        />
      )}
      <Button
        grow={1}
        label={t("statement.choose")}
        disabled={!online || importing}
        disabledHint={online ? undefined : t("common.onlineRequired")}
        onPress={choose}
      />
    </>
  );

  return (
    <Screen title={t("statement.title")} subtitle={fileName} footer={footer}>
      {problem && <Notice tone="bad" {...problem} />}
      {importing && fileName ? (
        <LoadingState caption={t("statement.importing", { name: fileName })} />
      ) : result ? (
        <Reconciliation result={result} />
      ) : (
        <EmptyState
          icon="document-attach-outline"
          title={t("statement.intro")}
          hint={t("statement.introHint", { limit: LIMIT_MB })}
        />
      )}
    </Screen>
  );
}
