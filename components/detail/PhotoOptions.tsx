import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { deleteOtherFrames } from "../../lib/detail/deletion";
import { isBurst } from "../../lib/photos/bursts";
import { DISABLED_OPACITY } from "../../lib/theme";
import { useAppCore } from "../AppCoreContext";
import { DeletionSheet } from "../gallery/DeletionSheet";
import { usePhotoImport } from "../restyle/usePhotoImport";
import { ComparisonToggle } from "../styledPhoto/ComparisonToggle";
import { CardButton } from "./CardButton";
import { OptionButton } from "./OptionButton";
import { useSaveProgress } from "./useSaveProgress";
import { useShowsComparison } from "./useShowsComparison";
import type { VisiblePhoto } from "./visiblePhoto";

/** Stays mounted for a single photo, so that its sheet can finish closing. */
function KeepOnlyButton({ group, photo, paths }: VisiblePhoto): ReactNode {
  const { t } = useTranslation();
  const appCore = useAppCore();
  const isSaving = useSaveProgress(group.id) === "saving";
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      {isBurst(group) && (
        <OptionButton
          label={t("detail.keepOnly")}
          isBusy={isSaving}
          isDisabled={paths.afterPath === null}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <DeletionSheet
        title={t("detail.keepOnlyTitle")}
        burstNote={t("detail.keepOnlyMessage")}
        confirmLabel={t("gallery.deleteConfirm", {
          count: group.frames.length - 1,
        })}
        visible={isConfirming}
        onConfirm={() => deleteOtherFrames(photo, group, appCore)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

function ImportAnotherButton(): ReactNode {
  const { t } = useTranslation();
  const { isPicking, importPhoto } = usePhotoImport();
  return (
    <OptionButton
      label={t("detail.importAnother")}
      isBusy={isPicking}
      onPress={importPhoto}
    />
  );
}

/** The row between the photo and its actions. */
export function PhotoOptions({
  offersImport,
  ...visiblePhoto
}: VisiblePhoto & { offersImport: boolean }): ReactNode {
  const { settingsStore } = useAppCore();
  const isPhotoMissing = visiblePhoto.paths.afterPath === null;
  return (
    <View style={styles.row}>
      <View style={[styles.toggle, isPhotoMissing && styles.toggleDisabled]}>
        <ComparisonToggle
          isComparing={useShowsComparison()}
          isDisabled={isPhotoMissing}
          onChange={(showsComparison) =>
            settingsStore.updateSettings({ showsComparison })
          }
        />
      </View>
      <CardButton {...visiblePhoto} />
      <KeepOnlyButton {...visiblePhoto} />
      {offersImport && !isBurst(visiblePhoto.group) && <ImportAnotherButton />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingHorizontal: 10,
    paddingTop: 10,
  },
  toggle: {
    flexDirection: "row",
    flexGrow: 1,
    flexBasis: 156,
    maxWidth: 200,
  },
  toggleDisabled: { opacity: DISABLED_OPACITY },
});
