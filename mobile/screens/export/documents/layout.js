// A template's `context` is `{ t, profile, period, today, isLogIncomplete }`.
import { DOCUMENT_STYLES, renderPageStyles } from './styles';
import { computeAgeYears } from '../../../domain/profiles';
import { markup } from '../../../domain/reports/markup';
import { formatGlucoseRange } from '../../../locales/entryFormatters';
import { formatDay, joinDetails } from '../../../locales/formatters';
import { formatPeriod } from '../reportFormatters';

export function renderCaution(message) {
  return markup`<p class="caution">${message}</p>`;
}

export function renderEmptyMessage(message) {
  return markup`<p class="muted">${message}</p>`;
}

/** A section moves to the next page rather than split, unless it `canSplit`. */
export function renderSection({ title, subtitle, canSplit }, content) {
  return markup`<section class="${!canSplit && 'unbroken'}" aria-label="${title}">
    <div class="heading"><h2>${title}</h2><small>${subtitle}</small></div>
    ${content}
  </section>`;
}

/** `columns` are `[title, formatCell(row)]`. */
export function renderTable(rows, columns) {
  const renderCells = (row) => columns.map(([, formatCell]) => markup`<td>${formatCell(row)}</td>`);
  return markup`<table>
    <thead><tr>${columns.map(([title]) => markup`<th>${title}</th>`)}</tr></thead>
    <tbody>${rows.map((row) => markup`<tr>${renderCells(row)}</tr>`)}</tbody>
  </table>`;
}

/** Sets `facts` of `[label, value]` side by side. */
export function renderFacts(facts) {
  const cells = facts.map(
    ([label, value]) => markup`<div><small>${label}</small><b>${value}</b></div>`,
  );
  return markup`<div class="facts">${cells}</div>`;
}

function renderPatient({ t, profile, today }) {
  const { birthDate, targetLow, targetHigh, unit } = profile;
  const age = t('profiles.age', { count: computeAgeYears(birthDate, today) });
  const targetRange = formatGlucoseRange(targetLow, targetHigh, unit);
  const facts = renderFacts([
    [t('profiles.form.birthDate'), joinDetails([formatDay(t, birthDate, 'full'), age])],
    [t('profiles.form.sex'), t(`profiles.form.sexes.${profile.sex}`)],
    [t('reports.document.diagnosis'), t('reports.document.type1')],
    [t('profiles.form.diagnosisDate'), formatDay(t, profile.diagnosisDate, 'full')],
    [t('profiles.detail.targetRange'), `${targetRange} ${t(`common.units.${unit}`)}`],
  ]);
  return markup`<div class="panel"><p class="value">${profile.name}</p>${facts}</div>`;
}

/** Returns the HTML text of a document: its title, the patient, and then `content`. */
export function renderDocument(context, title, content) {
  const { t, profile, period, today, isLogIncomplete } = context;
  const periodText = formatPeriod(t, period);
  const origin = t('reports.document.patientGenerated');
  const description = joinDetails([profile.name, title, periodText, origin]);
  const created = t('reports.document.created', { date: formatDay(t, today, 'full') });
  return markup`<!doctype html>
    <html lang="${t('reports.document.language')}">
      <head>
        <meta charset="utf-8">
        <meta name="format-detection" content="telephone=no">
        <title>${description}</title>
        <style>${DOCUMENT_STYLES}${renderPageStyles(description)}</style>
      </head>
      <body>
        <header>
          <div class="row">
            <h1>${title}</h1>
            <div>
              <p class="value">${periodText}</p>
              <small>${joinDetails(['Isletta', origin, created])}</small>
            </div>
          </div>
          ${renderPatient(context)}
          <small>${t('reports.document.disclaimer')}</small>
          ${isLogIncomplete && renderCaution(t('reports.document.incomplete'))}
        </header>
        ${content}
      </body>
    </html>`.source;
}
