import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useStore } from "zustand";

import type { ImportState } from "../../lib/import/importSession";
import type { ImportInput } from "../../lib/import/importSource";
import { useAppCore } from "../AppCoreContext";
import { useStackNavigation } from "../routes";

/** Keeps `input` open while mounted, and opens Photo Detail once it is saved. */
export function useImportSession(input: ImportInput): ImportState {
  const { importSession } = useAppCore();
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  const importState = useStore(importSession.state);

  useEffect(() => {
    void importSession.openImport(input);
    return importSession.closeImport;
  }, [importSession, input]);

  useEffect(() => {
    // After a purchase, the Paywall closes first.
    if (importState.status === "saved" && isFocused)
      navigation.popTo("PhotoDetail", {
        photoId: importState.photoId,
        isNewImport: importState.source.photo === null,
      });
  }, [importState, isFocused, navigation]);

  return importState;
}
