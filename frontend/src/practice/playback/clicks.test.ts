import { createAnalysis } from '../../../dev/practice/syntheticTrack';
import { listCountInClicks, listTrackClicks } from './clicks';

const trackClicks = listTrackClicks(createAnalysis({ barCount: 4 }));

test.each([
  [1, ['downbeat', 'beat', 'beat', 'beat']],
  [3, ['beat', 'beat', 'downbeat', 'beat']],
])('a count-in to beat %i accents beat 1', (beatNumber, expected) => {
  const clicks = listCountInClicks(trackClicks, trackClicks[beatNumber - 1]!.frame, 4);

  expect(clicks.map(({ sound }) => sound)).toEqual(expected);
});
