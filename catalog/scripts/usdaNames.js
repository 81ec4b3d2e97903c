const GROUP_PREFIX =
  /^(alcoholic beverages?|beverages|candies|cereals ready-to-eat|crustaceans|formulated bar|mollusks|game meat|nuts|seeds|snacks|spices|leavening agents), /i;

const NAME_REPLACEMENTS = [
  [/\s*\((includes (foods for )?USDA|may (have been|contain))[^)]*\)/gi, ''],
  [/, (broilers? or fryers|all grades|all classes|mixed species|year round average)/gi, ''],
  [/, (all commercial varieties|all varieties|all areas|NFS|NFSMI Recipe No\. \S+)/g, ''],
  [/separable lean/g, 'lean'],
  [/trimmed to (\S+) ?fat/g, '$1 fat'],
  [/cooked, (boiled|braised|broiled|roasted|grilled|baked|stewed|simmered|steamed|fried)/g, '$1'],
  [/boiled, drained/g, 'boiled'],
  [/solids and liquids?/g, 'with liquid'],
  [/drained solids/g, 'drained'],
  [/commercially prepared/g, 'store-bought'],
  [/prepared[- ]from[- ]recipe|home-prepared/g, 'homemade'],
  [/^Babyfood/, 'Baby food'],
  [/\bw\/o\b ?/g, 'without '],
  [/\bw\/ ?/g, 'with '],
  [/^(Fast food|Restaurant)s?, (.*)/i, (text, origin, name) => `${name} (${origin.toLowerCase()})`],
  [/,(?=[a-z])/gi, ', '],
  [/\s+/g, ' '],
];

const PORTION_REPLACEMENTS = [
  [/,?\s*\([^)]*(yield from|NLEA|mean weight)[^)]*\)/g, ''],
  [/NLEA serving/g, 'serving'],
  [/(excluding|without) refuse/g, 'edible part'],
  [/,\s+\(/g, ' ('],
  [/\s+/g, ' '],
];

const ACRONYMS = new Set(['USDA', 'KFC', 'BBQ', 'DHA', 'ARA', 'UHT', 'USA', 'US', 'II']);
const FRACTIONS = {
  0.125: '⅛',
  0.167: '⅙',
  0.25: '¼',
  0.33: '⅓',
  0.333: '⅓',
  0.5: '½',
  0.667: '⅔',
  0.75: '¾',
};

function applyReplacements(text, replacements) {
  return replacements
    .reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text)
    .trim();
}

function capitalizeText(text) {
  return text[0].toUpperCase() + text.slice(1);
}

/** Shortens an SR28 description and writes its upper-case brand names in title case. */
export function formatUsdaName(description) {
  const suffix = /^cereals ready-to-eat(?!.*cereal)/i.test(description) ? ' (cereal)' : '';
  const name = applyReplacements(description.replace(GROUP_PREFIX, ''), NAME_REPLACEMENTS).replace(
    /[A-Z][A-Z']+/g,
    (word) => (ACRONYMS.has(word) ? word : capitalizeText(word.toLowerCase())),
  );
  return capitalizeText(name) + suffix;
}

/** Returns "cup" for "1 cup", "½ cup" for ".5 cup" and "3 oz" for "3 oz". */
export function formatUsdaPortionName(label) {
  const shortLabel = applyReplacements(label, PORTION_REPLACEMENTS);
  const [, amountText, unit] = shortLabel.match(/^([\d.]+) (.*)$/);
  const amount = Number(amountText);
  return amount === 1 ? unit : `${FRACTIONS[amount] ?? amount} ${unit}`;
}
