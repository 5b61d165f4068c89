import { createContext, useContext, useEffect } from 'react';

interface SheetControls {
  close(): void;
  setUnsaved(unsaved: boolean): void;
}

export const SheetContext = createContext<SheetControls | null>(null);

/** The sheet around this component, or null on a screen. */
export const useSheet = () => useContext(SheetContext);

/** While `unsaved` holds, the sheet asks before the user dismisses it. */
export function useUnsavedGuard(unsaved: boolean): void {
  const sheet = useSheet();
  useEffect(() => {
    sheet?.setUnsaved(unsaved);
    return () => sheet?.setUnsaved(false);
  }, [sheet, unsaved]);
}
