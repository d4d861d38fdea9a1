import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RejectedImportPanel } from "../components/restyle/RejectedImportPanel";
import { RestyleEditor } from "../components/restyle/RestyleEditor";
import { useRestyleSource } from "../components/restyle/useRestyleSource";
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
  const sourceState = useRestyleSource(params);

  function getSubtitle(): string | undefined {
    if (status === "unverified") return t("paywall.unverifiedTitle");
    if (status === "free")
      return t("restyle.importsLeft", { count: remainingCounts.import });
    const isReducedCopy =
      sourceState.status === "ready" && sourceState.source.isReducedCopy;
    return isReducedCopy ? t("restyle.reducedSource") : undefined;
  }

  return (
    <Screen isAlwaysDark safeEdges={["top", "bottom"]}>
      {sourceState.status === "ready" && (
        <PhotoBackdrop uri={sourceState.source.preview.uri} />
      )}
      <TitleBar
        title={t("restyle.title")}
        subtitle={getSubtitle()}
        exitKind="close"
      />
      {sourceState.status === "loading" && (
        <LoadingPanel label={t("restyle.loading")} />
      )}
      {sourceState.status === "rejected" && (
        <RejectedImportPanel reason={sourceState.reason} />
      )}
      {sourceState.status === "ready" && (
        <RestyleEditor source={sourceState.source} />
      )}
    </Screen>
  );
}
