import { useCallback, useState } from 'react';

interface SheetValue<Value> {
  /** Outlives `isOpen`, so that the sheet keeps its content while it closes. */
  value: Value | null;
  isOpen: boolean;
  open: (value: Value) => void;
  close: () => void;
}

/** The state of one sheet that is shared by the rows of a list. */
export function useSheetValue<Value>(): SheetValue<Value> {
  const [value, setValue] = useState<Value | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const open = useCallback((openedValue: Value) => {
    setValue(openedValue);
    setIsOpen(true);
  }, []);
  return { value, isOpen, open, close: () => setIsOpen(false) };
}
