import { useEffect } from 'react';
import { create } from 'zustand';

const useDialogCount = create(() => 0);

export function useDialogPresence(): void {
  useEffect(() => {
    useDialogCount.setState((count) => count + 1);
    return () => useDialogCount.setState((count) => count - 1);
  }, []);
}

export function useHasOpenDialog(): boolean {
  return useDialogCount((count) => count > 0);
}
