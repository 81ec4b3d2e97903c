import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { TEST_USER } from '../../test/factories';
import { createRefusal } from '../../test/inMemoryServer';
import { renderApp } from '../../test/renderApp';

const POST = {
  id: 'first',
  author: { id: 'robin', displayName: 'Robin', staffKind: null },
  authorTag: null,
  text: 'First week back at school.',
  topic: 'school',
  images: [],
  status: 'visible',
  contactKind: '',
  likeCount: 2,
  commentCount: 1,
  isLiked: false,
  isReported: false,
  createdAt: '2026-01-05T12:00:00.000Z',
};
const COMMENT = { id: 'reply', author: POST.author, text: 'Good luck!', createdAt: POST.createdAt };

const buildPage = (results, nextCursor = null) => ({ results, nextCursor });

async function pressButton(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => {
    fireEvent.press(button);
  });
}

function renderFeed(routes) {
  return renderApp({
    routes: { 'GET /posts': () => buildPage([POST]), ...routes },
    screenName: 'Tabs',
    params: { screen: 'Community' },
  });
}

function renderPost(user = TEST_USER) {
  const routes = {
    'GET /posts/first': () => POST,
    'GET /posts/first/comments': () => buildPage([COMMENT]),
    'DELETE /comments/reply': () => undefined,
  };
  return renderApp({ user, routes, screenName: 'Post', params: { postId: 'first' } });
}

/** Opens the composer and picks `uris`. A uri that ends in .pdf cannot be decoded. */
async function renderComposerWithPhotos(uris, routes) {
  const images = {
    pickImages: async () => uris.map((uri) => ({ uri })),
    resizeToJpeg: async (image) =>
      image.uri.endsWith('.pdf') ? Promise.reject({ code: 'invalid_image' }) : image,
    createFormPart: ({ uri }) => uri,
  };
  const app = await renderApp({ routes, services: { images }, screenName: 'NewPost' });
  await pressButton('Add photos');
  return app;
}

test('appends the next page of the feed', async () => {
  const olderPost = { ...POST, id: 'older', text: 'An older post.' };
  await renderFeed({
    'GET /posts': ({ params }) =>
      params.cursor ? buildPage([olderPost]) : buildPage([POST], 'next'),
  });

  fireEvent(await screen.findByText(POST.text), 'endReached');

  expect(await screen.findByText('An older post.')).toBeOnTheScreen();
});

test('shows a like before the server answers', async () => {
  await renderFeed({ 'PUT /posts/first/like': () => new Promise(() => {}) });

  await pressButton('Like, 2 likes');

  expect(
    await screen.findByRole('button', { name: 'Remove your like, 3 likes' }),
  ).toBeOnTheScreen();
});

test('reverts a like that fails', async () => {
  const { server } = await renderFeed();
  server.refuseRoute('PUT /posts/first/like', 503, 'server_error');

  await pressButton('Like, 2 likes');

  await screen.findByText(/isn’t answering/);
  expect(await screen.findByRole('button', { name: 'Like, 2 likes' })).toBeOnTheScreen();
});

test('tells the author that a post is in review', async () => {
  await renderFeed({
    'GET /posts': () => buildPage([{ ...POST, status: 'reported', contactKind: 'link' }]),
  });

  expect(await screen.findByText('In review')).toBeOnTheScreen();
});

test('removes a deleted post from the feed', async () => {
  const posts = [{ ...POST, author: TEST_USER }];
  await renderFeed({
    'GET /posts': () => buildPage(posts),
    'DELETE /posts/first': () => posts.pop(),
  });

  await pressButton('Post options');
  await pressButton('Delete post');
  await pressButton('Delete');

  expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
});

test('keeps a refused comment and shows the reason', async () => {
  const { server } = await renderPost();
  server.refuseRoute('POST /posts/first/comments', 400, 'comment_has_link');
  fireEvent.changeText(await screen.findByLabelText('Write a comment'), 'example.com');

  await pressButton('Send comment');

  await screen.findByText(/can’t include a link/);
  expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue('example.com');
});

test('asks for a display name before the first comment', async () => {
  const { server } = await renderPost({ ...TEST_USER, displayName: '' });
  fireEvent.changeText(await screen.findByLabelText('Write a comment'), 'Hello');

  await pressButton('Send comment');

  await screen.findByLabelText('Display name');
  expect(server.listRequests('POST /posts/first/comments')).toEqual([]);
});

test('an admin deletes another member’s comment', async () => {
  await renderPost({ ...TEST_USER, role: 'admin' });

  await pressButton('Comment options');
  await pressButton('Delete comment');
  await pressButton('Delete');

  expect(await screen.findByText('Comment deleted')).toBeOnTheScreen();
});

test('refuses a tenth photo', async () => {
  await renderComposerWithPhotos(Array.from({ length: 10 }, (_, index) => `${index}.jpg`));

  await screen.findByText(/up to 9 photos/);
  expect(screen.getAllByRole('button', { name: /Remove photo/ })).toHaveLength(9);
});

test('refuses a file that is not an image and keeps the others', async () => {
  await renderComposerWithPhotos(['first.jpg', 'report.pdf', 'second.jpg']);

  await screen.findByText(/isn’t a photo/);
  expect(screen.getAllByRole('button', { name: /Remove photo/ })).toHaveLength(2);
});

test('a retry uploads only the photos that are missing', async () => {
  const uploadImage = jest
    .fn()
    .mockResolvedValueOnce({ id: 'first' })
    .mockRejectedValueOnce(createRefusal(503, 'server_error'))
    .mockResolvedValueOnce({ id: 'second' });
  const { server } = await renderComposerWithPhotos(['first.jpg', 'second.jpg'], {
    'POST /post-images': uploadImage,
    'POST /posts': () => new Promise(() => {}),
  });
  await pressButton('Post');
  await screen.findByText(/isn’t answering/);

  await pressButton('Post');

  await waitFor(() =>
    expect(server.listRequests('POST /posts')).toMatchObject([
      { body: { imageIds: ['first', 'second'] } },
    ]),
  );
});
