import { t } from './fixtures';
import { chooseLibraryPhoto } from './photoActions';

export const BISCUIT_ROWS = [
  ['Typical values', 'per 100 g', 'per portion (40 g)'],
  ['Energy', '1925 kJ', '770 kJ'],
  ['Fat', '20.0 g', '8.0 g'],
  ['Carbohydrate', '62.5 g', '25.0 g'],
  ['of which sugars', '21.0 g', '8.4 g'],
  ['Protein', '7.5 g', '3.0 g'],
];

export const JUICE_ROWS = [
  ['项目', '每100毫升', 'NRV%'],
  ['能量', '180千焦', '2%'],
  ['蛋白质', '0克', '0%'],
  ['脂肪', '0克', '0%'],
  ['碳水化合物', '10.6克', '4%'],
  ['钠', '12毫克', '1%'],
];

const LABEL_STYLE = `
  body { display: grid; place-items: center; height: 100vh; margin: 0; background: #b5532f }
  table { border-collapse: collapse; background: #fdf6e3; font: 17px sans-serif; rotate: -4deg }
  td { border-bottom: 1px solid; padding: 4px 12px }`;

async function renderLabelPhoto(context, rows) {
  const page = await context.newPage();
  const tableRows = rows.map((cells) => `<tr><td>${cells.join('<td>')}`).join('');
  await page.setViewportSize({ width: 480, height: 360 });
  await page.setContent(
    `<meta name="viewport" content="width=480"><style>${LABEL_STYLE}</style><table>${tableRows}`,
  );
  const buffer = await page.screenshot();
  await page.close();
  return { name: 'label.png', mimeType: 'image/png', buffer };
}

/** On the Photo carbs screen, picks a photo of a nutrition table with `rows` in Label mode. */
export async function chooseLabelPhoto(page, rows) {
  const file = await renderLabelPhoto(page.context(), rows);
  await page.getByRole('tab', { name: t('photo.modes.label') }).click();
  await chooseLibraryPhoto(page, file);
}
