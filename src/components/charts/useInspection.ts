import { useState } from 'react';

export interface Inspection {
  index: number | null;
  selectIndex: (index: number) => void;
  /** Selects `index`, or ends the inspection if it is already selected. */
  toggleIndex: (index: number) => void;
}

interface Selection {
  dataKey: unknown;
  index: number;
}

/** Holds the index of the inspected point. It resets when `dataKey` changes identity. */
export function useInspection(dataKey: unknown): Inspection {
  const [selection, setSelection] = useState<Selection | null>(null);
  const getIndex = (candidate: Selection | null) =>
    candidate && candidate.dataKey === dataKey ? candidate.index : null;
  return {
    index: getIndex(selection),
    selectIndex: (index) => setSelection({ dataKey, index }),
    toggleIndex: (index) =>
      setSelection((current) => (getIndex(current) === index ? null : { dataKey, index })),
  };
}

/** Returns the inspected element of `items`, or undefined while nothing is inspected. */
export function getInspectedItem<Item>(items: readonly Item[], { index }: Inspection) {
  return index === null ? undefined : items[index];
}
