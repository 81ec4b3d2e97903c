import { buildGlucoseReportHtml } from './documents/glucoseReportHtml';
import { buildMedicalRecordHtml } from './documents/medicalRecordHtml';
import { buildFileStem } from '../../domain/reports/fileName';
import { loadCsvChunks } from '../../domain/reports/periodEntries';

const HTML_BUILDERS = {
  glucoseReport: buildGlucoseReportHtml,
  medicalRecord: buildMedicalRecordHtml,
};

/** Builds the file of `kind` from the phone's log, and opens the share sheet with it. */
export async function shareExport(kind, { fileSharing, repository, context }) {
  const { t, profile, period } = context;
  const title = t(`reports.kinds.${kind}.title`);
  const fileStem = buildFileStem({ title, patientName: profile.name, period });
  if (kind === 'entriesCsv') {
    await fileSharing.shareCsv(`${fileStem}.csv`, await loadCsvChunks(repository, context));
  } else {
    await fileSharing.sharePdf(`${fileStem}.pdf`, await HTML_BUILDERS[kind](repository, context));
  }
}
