// Excludes user information, with which https://clinic.example@other.example hides its host.
const SAFE_LINK_PATTERN = /^https:\/\/([a-z0-9.-]+)(:\d+)?([/?#]|$)/i;
const BOLD_PATTERN = /\*\*([“（《「]*)([^*\n]+?)([，。：；！？、”）》」]*)\*\*/g;
const LINE_PREFIXES = { heading: '## ', list: '- ', callout: '> ' };

export const MARKDOWN_FORMATS = ['bold', ...Object.keys(LINE_PREFIXES)];

/** Returns the host of an https `url`, or null if the link must not be opened. */
export function getSafeLinkHost(url) {
  return url.match(SAFE_LINK_PATTERN)?.[1].toLowerCase() ?? null;
}

/**
 * Moves Chinese punctuation at the edges of bold text outside its markers. CommonMark ignores a
 * marker between punctuation and a letter, and Chinese has no space there.
 */
export function normalizeBoldMarkers(markdown) {
  return markdown.replace(BOLD_PATTERN, '$1**$2**$3');
}

/** Makes the selection bold, or prefixes the line where it starts. */
export function applyMarkdownFormat(text, { start, end }, format, placeholder) {
  const textBefore = text.slice(0, start);
  if (format === 'bold') {
    const boldText = (text.slice(start, end) || placeholder).replace(/\S(.*\S)?/g, '**$&**');
    return textBefore + boldText + text.slice(end);
  }
  const lineStart = textBefore.lastIndexOf('\n') + 1;
  return text.slice(0, lineStart) + LINE_PREFIXES[format] + text.slice(lineStart);
}
