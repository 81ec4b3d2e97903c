import { LIGHT_COLORS as COLORS } from '../../../constants/colors';
import { markup, quoteCssString } from '../../../domain/reports/markup';
import { CONTENT_WIDTH_PX, PAGE_MARGIN_PT } from '../../../domain/reports/page';

const TONES = [
  'veryLow',
  'low',
  'inRange',
  'high',
  'veryHigh',
  'insulin',
  'carbs',
  'exercise',
  'ketones',
];

// The body's width is fixed because WebKit and Chromium print a CSS pixel at different sizes. WebKit
// shrinks a wider body to fit, so both lay the page out alike.
export const DOCUMENT_STYLES = markup`
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { width: ${CONTENT_WIDTH_PX}px; margin: 0 auto; color: ${COLORS.text}; background: ${COLORS.surface};
  font: 11.5px/1.4 -apple-system, Roboto, 'Helvetica Neue', Arial, 'PingFang SC', 'Noto Sans CJK SC', sans-serif;
  font-variant-numeric: tabular-nums; overflow-wrap: anywhere; -webkit-text-size-adjust: none; }
h1 { font-size: 24px; line-height: 1.25; color: ${COLORS.header}; }
h2 { font-size: 14px; color: ${COLORS.header}; }
h3 { font-size: 12px; }
small { display: block; font-size: 10px; font-weight: 400; color: ${COLORS.textMuted}; }
svg { display: block; flex: none; overflow: visible; }
svg text { font-size: 10px; fill: ${COLORS.textMuted}; }
section { padding-top: 16px; }
.heading { margin-bottom: 6px; break-inside: avoid; break-after: avoid; }
.unbroken, tr { break-inside: avoid; }
.newPage { break-before: page; }
.row { display: flex; gap: 12px; justify-content: space-between; align-items: center; }
.row > :last-child { flex: none; text-align: right; }
.columns { display: flex; gap: 24px; }
.columns > * { flex: 1; }
.panel { margin: 6px 0; padding: 8px 12px; border-radius: 8px; background: ${COLORS.primaryTint}; break-inside: avoid; }
.facts { display: flex; gap: 16px; justify-content: space-between; margin-top: 2px; }
.facts > * { flex: auto; }
.caution { margin-top: 8px; padding: 5px 12px; border-radius: 8px; color: ${COLORS.warning}; background: ${COLORS.warningTint}; }
.value { font-size: 14px; font-weight: 700; }
.note { white-space: pre-wrap; }
.figure { height: 36px; border-top: 1px solid ${COLORS.border}; }
.bands { display: flex; gap: 14px; height: 252px; }
.bands > div { flex: 1; }
.bands figure { display: flex; flex-direction: column-reverse; gap: 1px; width: 54px; border-radius: 6px; overflow: hidden; }
.bands .figure { height: 20%; }
.legend { display: flex; gap: 6px; align-items: center; justify-content: center; font-size: 10px; }
.legend svg { margin-left: 10px; }
.pattern { display: inline-block; width: 50%; padding: 0 8px 4px 0; vertical-align: top; }
table { width: 100%; border-collapse: collapse; overflow-wrap: normal; }
th { font-size: 10px; color: ${COLORS.textMuted}; background: ${COLORS.neutralTint}; }
th, td { padding: 3px 6px; text-align: right; border-bottom: 1px solid ${COLORS.border}; }
th:first-child, td:first-child { text-align: left; }
.week { padding-top: 6px; break-inside: avoid; }
.week text { font-size: 9px; }
.logDay { border-bottom: 1px solid ${COLORS.inputBorder}; font-size: 10px; }
.logDay small { font-size: 9px; }
.logDay .note { padding: 2px 5px; border-top: 1px solid ${COLORS.border}; }
.logRow { display: flex; break-inside: avoid; }
.logRow > * { flex: 1; padding: 3px 5px; border-left: 1px solid ${COLORS.border}; }
.logRow > :first-child { flex: 0 0 92px; border: 0; background: ${COLORS.neutralTint}; }
.logRow > :nth-child(2) { flex: 0 0 104px; }
.logRow p { padding-left: 28px; text-indent: -28px; }
.logRow span { display: inline-block; text-indent: 0; vertical-align: top; }
.logRow span:not(:last-child) { margin-right: 3px; }
.logHeader { background: ${COLORS.neutralTint}; break-after: avoid; }
.event { padding: 5px 12px; border-bottom: 1px solid ${COLORS.border}; break-inside: avoid; }
.muted, time { color: ${COLORS.textMuted}; }
${TONES.map((tone) => markup`.${tone} { color: ${COLORS[tone]}; }`)}`;

/** Only iOS supports -webkit-touch-callout. It takes its margins from the print options instead. */
export function renderPageStyles(footerText) {
  const footerStyle = markup`font: 9px sans-serif; color: ${COLORS.textMuted};`;
  return markup`@supports not (-webkit-touch-callout: none) {
    @page {
      size: A4;
      margin: ${PAGE_MARGIN_PT}pt;
      @bottom-left { content: ${quoteCssString(footerText)}; ${footerStyle} }
      @bottom-right { content: counter(page) " / " counter(pages); white-space: nowrap; ${footerStyle} }
    }
  }`;
}
