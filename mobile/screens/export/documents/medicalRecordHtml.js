import { renderCarePlans } from './carePlans';
import { renderDocument } from './layout';
import { renderKetones, renderLows } from './lowsAndKetones';
import { renderMonthlyGlucose, renderMonthlyInsulin } from './monthlyTables';
import { loadMedicalRecord } from '../../../domain/reports/medicalRecord';

/** Resolves to the HTML of a medical record. `context.carePlansQuery` comes from useCarePlans. */
export async function buildMedicalRecordHtml(repository, context) {
  const record = await loadMedicalRecord(repository, context);
  return renderDocument(context, context.t('reports.kinds.medicalRecord.title'), [
    renderMonthlyGlucose(context, record),
    renderMonthlyInsulin(context, record),
    renderLows(context, record.lows),
    renderKetones(context, record.ketoneTests),
    renderCarePlans(context),
  ]);
}
