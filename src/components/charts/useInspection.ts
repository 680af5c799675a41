import { useState } from 'react';

export interface Inspection {
  index: number | null;
  setIndex: (index: number | null) => void;
}

/** Holds the index of the inspected point. It resets when `dataKey` changes identity. */
export function useInspection(dataKey: unknown): Inspection {
  const [selection, setSelection] = useState<{ dataKey: unknown; index: number | null }>();
  return {
    index: selection && selection.dataKey === dataKey ? selection.index : null,
    setIndex: (index) => setSelection({ dataKey, index }),
  };
}

/** Returns the inspected element of `items`, or undefined while nothing is inspected. */
export function getInspectedItem<Item>(items: readonly Item[], { index }: Inspection) {
  return index === null ? undefined : items[index];
}
