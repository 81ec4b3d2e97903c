import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';

import { navigationRef } from '../../../navigation/navigationRef';
import { pressButton } from '../../../test/entryActions';
import { buildArticle } from '../../../test/learningFactories';
import { renderApp } from '../../../test/renderApp';

async function renderArticle(body) {
  const article = buildArticle({ body });
  const route = `GET /articles/${article.id}`;
  const params = { articleId: article.id };
  const app = await renderApp({
    routes: { [route]: () => article },
    screenName: 'Article',
    params,
  });
  await screen.findByRole('heading', { name: article.title });
  async function reopenArticle() {
    await pressButton('Back');
    await act(async () => navigationRef.navigate('Article', params));
  }
  return { ...app, route, reopenArticle };
}

test('an https link opens after confirmation', async () => {
  const { services } = await renderArticle('[Guide](https://localhost/guide)');

  await userEvent.press(screen.getByRole('link', { name: 'Guide' }));
  await pressButton('Open');

  await waitFor(() =>
    expect(services.linking.openWebPage).toHaveBeenCalledWith('https://localhost/guide'),
  );
});

test('an unsafe link is not pressable', async () => {
  await renderArticle('[Call](tel:120) [Run](javascript:alert(1)) <intent://scan>');

  expect(screen.queryByRole('link')).toBeNull();
});

test('HTML is shown as text', async () => {
  await renderArticle('<script>alert(1)</script>');

  expect(screen.getByText('<script>alert(1)</script>')).toBeOnTheScreen();
});

test('an image is not loaded', async () => {
  await renderArticle(
    '**![Plate](https://localhost/a.png)** [![](https://localhost/b.png)](https://localhost)',
  );

  expect(screen.UNSAFE_queryAllByType(Image)).toEqual([]);
});

test('a withdrawn article is not shown from its saved copy', async () => {
  const { server, route, reopenArticle } = await renderArticle('Outdated advice');
  server.refuseRoute(route, 404, 'not_found');

  await reopenArticle();

  expect(await screen.findByRole('heading', { name: 'No longer available' })).toBeOnTheScreen();
});
