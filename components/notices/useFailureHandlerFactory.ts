import { useCallback } from "react";

import { logger } from "../../lib/logger";
import type { NoticeKind } from "../../lib/notices";
import { useAppCore } from "../AppCoreContext";

/** Returns a factory of rejection handlers that log the error and show a notice. */
export function useFailureHandlerFactory(): (
  kind: NoticeKind,
) => (error: unknown) => void {
  const { noticeStore } = useAppCore();
  return useCallback(
    (kind) => (error) => {
      logger.error("A user action failed", { kind, error });
      noticeStore.showNotice(kind);
    },
    [noticeStore],
  );
}
