import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { CompareButton } from "../components/restyle/CompareButton";
import { RejectedImportPanel } from "../components/restyle/RejectedImportPanel";
import { RestyleEditor } from "../components/restyle/RestyleEditor";
import { useImportSession } from "../components/restyle/useImportSession";
import type { ScreenProps } from "../components/routes";
import { LoadingPanel } from "../components/ui/LoadingPanel";
import { PhotoBackdrop } from "../components/ui/PhotoBackdrop";
import { Screen } from "../components/ui/Screen";
import { TitleBar } from "../components/ui/TitleBar";

/** Below this height, the controls are condensed in favor of the photo. */
const COMPACT_SCREEN_HEIGHT = 700;

export function RestyleScreen({
  route: { params },
}: ScreenProps<"Restyle">): ReactNode {
  const { t } = useTranslation();
  const importState = useImportSession(params);
  const isCompact = useSafeAreaFrame().height < COMPACT_SCREEN_HEIGHT;
  const [isComparing, setIsComparing] = useState(true);
  const hasSource = "source" in importState;

  return (
    <Screen isAlwaysDark safeEdges={["top", "bottom"]}>
      {hasSource && <PhotoBackdrop uri={importState.source.backdropUri} />}
      <TitleBar
        title={t("restyle.title")}
        exitKind="close"
        action={
          hasSource &&
          isCompact && (
            <CompareButton
              isComparing={isComparing}
              onChange={setIsComparing}
            />
          )
        }
      />
      {importState.status === "loading" && (
        <LoadingPanel label={t("restyle.loading")} />
      )}
      {importState.status === "rejected" && (
        <RejectedImportPanel reason={importState.reason} />
      )}
      {hasSource && (
        <RestyleEditor
          source={importState.source}
          isSaving={importState.status !== "ready"}
          isCompact={isCompact}
          isComparing={isComparing}
          onComparingChange={setIsComparing}
        />
      )}
    </Screen>
  );
}
