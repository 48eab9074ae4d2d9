import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import Video from 'react-native-video';
import { VideoPlayerView } from './VideoPlayerView';

jest.mock('react-native-video', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  ViewType: {},
}));

/** Returns the props that the library's component received. */
async function renderPlayer(props) {
  await render(<VideoPlayerView uri="file:///clip.mp4" isPlaying {...props} />);
  return Video.mock.lastCall[0];
}

describe('the video player', () => {
  it('reports its position in milliseconds', async () => {
    const onProgress = jest.fn();
    const videoProps = await renderPlayer({ onProgress });

    videoProps.onProgress({ currentTime: 1.5 });

    expect(onProgress).toHaveBeenCalledWith(1500);
  });

  it('seeks in seconds', async () => {
    const ref = createRef();
    const seek = jest.fn();
    (await renderPlayer({ ref })).ref.current = { seek };

    ref.current.seekTo(2500);

    expect(seek).toHaveBeenCalledWith(2.5);
  });
});
