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

export function RestyleScreen({
  route: { params },
}: ScreenProps<"Restyle">): ReactNode {
  const { t } = useTranslation();
  const importState = useImportSession(params);

  return (
    <Screen isAlwaysDark safeEdges={["top", "bottom"]}>
      {"source" in importState && (
        <PhotoBackdrop uri={importState.source.backdropUri} />
      )}
      <TitleBar title={t("restyle.title")} exitKind="close" />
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
