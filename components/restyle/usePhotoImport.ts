import { useState } from "react";

import { LibraryAccessError } from "../../lib/import/imagePicker";
import { useAppCore } from "../AppCoreContext";
import { useFailureHandlerFactory } from "../notices/useFailureHandlerFactory";
import { useStackNavigation } from "../routes";

interface PhotoImport {
  /** Stays true while the system downloads a photo from the user's cloud library. */
  isPicking: boolean;
  importPhoto: () => Promise<void>;
}

export function usePhotoImport(): PhotoImport {
  const { captureSaver, noticeStore, services } = useAppCore();
  const navigation = useStackNavigation();
  const createFailureHandler = useFailureHandlerFactory();
  const [isPicking, setIsPicking] = useState(false);

  async function importPhoto(): Promise<void> {
    setIsPicking(true);
    try {
      const pickedUri = await services.imagePicker.pickImage();
      // The user can reach the Paywall with the shutter during a slow download.
      await captureSaver.waitForPendingCapture();
      if (pickedUri !== null) navigation.navigate("Restyle", { pickedUri });
    } catch (error) {
      if (error instanceof LibraryAccessError)
        noticeStore.showNotice("libraryAccessDenied");
      else createFailureHandler("pickFailed")(error);
    } finally {
      setIsPicking(false);
    }
  }

  return { isPicking, importPhoto };
}
