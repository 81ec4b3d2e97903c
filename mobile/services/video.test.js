import { act, render } from '@testing-library/react-native';
import { EventEmitter } from 'expo';
import { useVideoPlayer } from 'expo-video';

import { video } from './video';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: () => null }));

function renderPlayer(props) {
  const player = Object.assign(new EventEmitter(), {
    status: 'loading',
    play: jest.fn(),
    pause: jest.fn(),
  });
  useVideoPlayer.mockImplementation((url, setUpPlayer) => {
    setUpPlayer(player);
    return player;
  });
  const handlers = { onReady: jest.fn(), onError: jest.fn() };
  render(<video.Player url="https://localhost/talk.mp4" isVisible {...handlers} {...props} />);
  return { player, handlers };
}

test.each([
  ['readyToPlay', 'onReady'],
  ['error', 'onError'],
])('status %s calls %s', (status, handlerName) => {
  const { player, handlers } = renderPlayer();

  act(() => player.emit('statusChange', { status }));

  expect(handlers[handlerName]).toHaveBeenCalledTimes(1);
});

test.each([
  [true, 1],
  [false, 0],
])('shouldAutoplay %s starts playback %i times', (shouldAutoplay, expectedCallCount) => {
  const { player } = renderPlayer({ shouldAutoplay });

  expect(player.play).toHaveBeenCalledTimes(expectedCallCount);
});

test('pauses while it is not visible', () => {
  const { player } = renderPlayer({ isVisible: false });

  expect(player.pause).toHaveBeenCalled();
});
