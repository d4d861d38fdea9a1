import { createContext, useContext } from "react";

import type { AppCore } from "../lib/appCore";

export const AppCoreContext = createContext<AppCore | null>(null);

export function useAppCore(): AppCore {
  const appCore = useContext(AppCoreContext);
  if (appCore === null)
    throw new Error("useAppCore was called outside AppCoreContext");
  return appCore;
}
