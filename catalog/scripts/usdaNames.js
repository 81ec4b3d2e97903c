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

const ACRONYMS = new Set(['USDA', 'KFC', 'BBQ', 'DHA', 'ARA', 'UHT', 'USA', 'US', 'II']);
const FRACTIONS = { 0.25: '¼', 0.33: '⅓', 0.333: '⅓', 0.5: '½', 0.667: '⅔', 0.75: '¾' };

function capitalizeText(text) {
  return text[0].toUpperCase() + text.slice(1);
}

/** Shortens an SR28 description and writes its upper-case brand names in title case. */
export function formatUsdaName(description) {
  const suffix = /^cereals ready-to-eat(?!.*cereal)/i.test(description) ? ' (cereal)' : '';
  const name = NAME_REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    description.replace(GROUP_PREFIX, ''),
  ).replace(/[A-Z][A-Z']+/g, (word) =>
    ACRONYMS.has(word) ? word : capitalizeText(word.toLowerCase()),
  );
  return capitalizeText(name.trim()) + suffix;
}

/** Returns "cup" for "1 cup", "½ cup" for ".5 cup" and "3 oz" for "3 oz". */
export function formatUsdaPortionName(label) {
  const [, amountText, unit] = label.trim().match(/^([\d.]+)\s+(.*)$/);
  const amount = Number(amountText);
  return amount === 1 ? unit : `${FRACTIONS[amount] ?? amount} ${unit}`;
}
