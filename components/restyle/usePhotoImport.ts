import { useState } from "react";

import { LibraryAccessError } from "../../lib/import/imagePicker";
import { isDiskSpaceLow } from "../../lib/storage/isDiskSpaceLow";
import { waitForState } from "../../lib/waitForState";
import { useAppCore } from "../AppCoreContext";
import { useFailureHandlerFactory } from "../notices/useFailureHandlerFactory";
import { useStackNavigation } from "../routes";

export interface PhotoImport {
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
      // The shutter can open the Paywall while the system downloads the file.
      await waitForState(
        captureSaver.pendingCaptures,
        (captures) => captures.length === 0,
      );
      if (pickedUri !== null) navigation.navigate("Restyle", { pickedUri });
    } catch (error) {
      if (error instanceof LibraryAccessError)
        noticeStore.showNotice("libraryAccessDenied");
      else if (isDiskSpaceLow(services.fileStore))
        noticeStore.showNotice("diskFull");
      else createFailureHandler("pickFailed")(error);
    } finally {
      setIsPicking(false);
    }
  }

  return { isPicking, importPhoto };
}
