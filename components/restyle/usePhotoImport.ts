import { useState } from "react";

import { LibraryAccessError } from "../../lib/photos/libraryAccessError";
import { useAppCore } from "../AppCoreContext";
import { useFailureReporter } from "../notices/useFailureReporter";
import { useStackNavigation } from "../routes";

interface PhotoImport {
  /** Stays true while the system downloads a photo from the user's cloud library. */
  isPicking: boolean;
  importPhoto: () => Promise<void>;
}

export function usePhotoImport(): PhotoImport {
  const { noticeStore, services } = useAppCore();
  const navigation = useStackNavigation();
  const reportFailure = useFailureReporter();
  const [isPicking, setIsPicking] = useState(false);

  async function importPhoto(): Promise<void> {
    setIsPicking(true);
    try {
      const pickedUri = await services.imagePicker.pickImage();
      if (pickedUri !== null) navigation.navigate("Restyle", { pickedUri });
    } catch (error) {
      if (error instanceof LibraryAccessError)
        noticeStore.showNotice("libraryAccessDenied");
      else reportFailure("pickFailed")(error);
    } finally {
      setIsPicking(false);
    }
  }

  return { isPicking, importPhoto };
}
