export const FOOD_CATEGORIES = [
  'grains',
  'bread',
  'dishes',
  'takeaway',
  'meat',
  'dairy',
  'vegetables',
  'fruit',
  'legumesNuts',
  'snacks',
  'sweets',
  'drinks',
  'condiments',
  'lowTreatments',
  'other',
];

/** The notices that the licences require, in the publishers' wording, so they are not translated. */
export const FOOD_SOURCE_CREDITS = {
  usda: 'U.S. Department of Agriculture, Agricultural Research Service. FoodData Central.',
  tfda: '衛生福利部食品藥物管理署「食品營養成分資料庫」2025版，依政府資料開放授權條款第1版使用 (https://data.gov.tw/license)。',
  sg: 'Contains information from Singapore Food Insights Database (SG FoodID) accessed on 2026-11-11 from Health Promotion Board which is made available under the terms found at https://pphtpc.hpb.gov.sg/web/sgfoodid The information contained within this dataset is provided on an "as-is" basis. The data, including but not limited to nutritional information, is subject to inherent limitations. No warranty or representation is made as to the accuracy or completeness of the data contained herein.',
  cofid:
    "McCance and Widdowson's CoFID 2021. Contains public sector information licensed under the Open Government Licence v3.0.",
  mext: '文部科学省「日本食品標準成分表（八訂）増補2023年」を加工して作成。',
};

/** Returns whether `food` is weighed before cooking, so its figures do not apply on the plate. */
export function isUnprepared(food) {
  return food.state === 'raw' || food.state === 'dry';
}
