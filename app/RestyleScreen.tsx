import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RejectedImportPanel } from "../components/restyle/RejectedImportPanel";
import { RestyleEditor } from "../components/restyle/RestyleEditor";
import { useImportSession } from "../components/restyle/useImportSession";
import type { ScreenProps } from "../components/routes";
import { LoadingPanel } from "../components/ui/LoadingPanel";
import { PhotoBackdrop } from "../components/ui/PhotoBackdrop";
import { Screen } from "../components/ui/Screen";
import { TitleBar } from "../components/ui/TitleBar";
import { usePlan } from "../components/usePlan";

export function RestyleScreen({
  route: { params },
}: ScreenProps<"Restyle">): ReactNode {
  const { t } = useTranslation();
  const { remainingCounts, status } = usePlan();
  const importState = useImportSession(params);

  function getSubtitle(): string | undefined {
    if (status === "unverified") return t("paywall.unverifiedTitle");
    if (status === "free")
      return t("restyle.importsLeft", { count: remainingCounts.import });
    const isDownscaled =
      "source" in importState && importState.source.isDownscaled;
    return isDownscaled ? t("restyle.reducedSource") : undefined;
  }

  return (
    <Screen isAlwaysDark safeEdges={["top", "bottom"]}>
      {importState.status === "ready" && (
        <PhotoBackdrop uri={importState.source.preview.uri} />
      )}
      <TitleBar
        title={t("restyle.title")}
        subtitle={getSubtitle()}
        exitKind="close"
      />
      {importState.status === "loading" && (
        <LoadingPanel label={t("restyle.loading")} />
      )}
      {importState.status === "rejected" && (
        <RejectedImportPanel reason={importState.reason} />
      )}
      {"source" in importState && (
        <RestyleEditor
          source={importState.source}
          isSaving={importState.status !== "ready"}
        />
      )}
    </Screen>
  );
}
