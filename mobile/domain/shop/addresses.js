const CHINESE_CHARACTER = /[\u4e00-\u9fff]/;

function joinDistinctParts(parts, separator) {
  return [...new Set(parts.filter(Boolean))].join(separator);
}

/** Converts a geocoder's result, any part of which can be null, to `{ region, street }`. */
export function buildAddressSuggestion({ region, city, district, street, streetNumber }) {
  // A Chinese address runs from the largest area to the smallest.
  if (CHINESE_CHARACTER.test([region, city, street].join(''))) {
    return {
      region: joinDistinctParts([region, city, district], ''),
      street: joinDistinctParts([street, streetNumber], ''),
    };
  }
  return {
    region: joinDistinctParts([district, city, region], ', '),
    street: joinDistinctParts([streetNumber, street], ' '),
  };
}

export function formatAddress({ region, street }) {
  return CHINESE_CHARACTER.test(region)
    ? joinDistinctParts([region, street], ' ')
    : joinDistinctParts([street, region], ', ');
}
