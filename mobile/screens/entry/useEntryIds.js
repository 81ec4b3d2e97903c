import { useRef } from 'react';

import { useServices } from '../../store/dependencies';

/**
 * Returns `assignIds(newEntries)`, to call at each attempt to save. A failed write may still have
 * reached the queue, so `entries` reuse the ids of earlier attempts, and `abandonedEntries` are
 * those of earlier attempts that the form no longer has.
 */
export function useEntryIds() {
  const { createUuid } = useServices();
  const attemptedByTypeRef = useRef({});

  return function assignIds(newEntries) {
    const attemptedByType = attemptedByTypeRef.current;
    const entries = newEntries.map((entry) => ({
      ...entry,
      id: attemptedByType[entry.type]?.id ?? createUuid(),
    }));
    for (const entry of entries) attemptedByType[entry.type] = entry;
    const abandonedEntries = Object.values(attemptedByType).filter(
      (entry) => !entries.includes(entry),
    );
    return { entries, abandonedEntries };
  };
}
