import { useCallback } from 'react';

import { useProgressTask } from './useProgressTask';
import { buildEntries, hasOpenQuestions } from '../../domain/import/buildEntries';
import { planImport } from '../../domain/import/importPlan';
import { computeDayRange, groupSkippedRows } from '../../domain/import/importSummary';
import { runStepsInSlices } from '../../domain/import/steps';
import { useServices } from '../../store/dependencies';
import { useLogRepository } from '../../store/logHooks';

// Building entries takes about this share of the time, and comparing them with the log the rest.
const BUILD_SHARE = 0.8;

/** A progress task whose result is the preview of `file`, or null while `answers` are missing. */
export function useImportPreview(profileId, file, answers) {
  const log = useLogRepository(profileId);
  const { createUuid } = useServices();
  const buildPreview = useCallback(
    async ({ onProgress, signal }) => {
      if (hasOpenQuestions(file, answers)) return null;
      const { entries, skippedRows } = await runStepsInSlices(
        buildEntries(file, { ...answers, profileId }),
        {
          signal,
          onProgress: (fraction) => onProgress(fraction * BUILD_SHARE),
        },
      );
      const { lastSyncedAt } = await log.readSyncPosition();
      const plan = await planImport(log, entries, (fraction) =>
        onProgress(BUILD_SHARE + fraction * (1 - BUILD_SHARE)),
      );
      return {
        plan,
        importId: createUuid(),
        isLogComplete: lastSyncedAt !== null,
        dayRange: entries.length > 0 ? computeDayRange(entries) : null,
        skippedGroups: groupSkippedRows(skippedRows),
      };
    },
    [answers, createUuid, file, log, profileId],
  );
  return useProgressTask(buildPreview);
}
