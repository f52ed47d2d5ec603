import range from 'lodash/range';

import { ProgressRecorder } from './progressRecorder';
import { getStartingProgress } from '../domain/lessonProgress';

let saves;
let recorder;

beforeEach(() => {
  saves = [];
  const progress = getStartingProgress({ id: 'lesson', seconds: 100 }, []);
  recorder = new ProgressRecorder(progress, 100, (saved) => saves.push(saved));
});

function playRange(startS, endS) {
  range(startS, endS + 0.5, 0.5).forEach((positionS) => recorder.recordPosition(positionS, true));
}

it('saves every ten seconds of playback', () => {
  playRange(0, 25);
  expect(saves.map(({ positionS }) => positionS)).toEqual([10, 20]);
});

it('is not done at 89% watched', () => {
  playRange(0, 89);
  recorder.saveChanges();
  expect(saves.at(-1).done).toBe(false);
});

it('saves done as soon as 90% is watched', () => {
  playRange(7, 97);
  expect(saves.at(-1)).toMatchObject({ positionS: 97, done: true });
});

it('does not count the seconds that a seek skips', () => {
  playRange(0, 5);
  playRange(95, 100);
  recorder.saveChanges();
  expect(saves.at(-1)).toMatchObject({ positionS: 100, done: false });
});

it('does not count scrubbing while paused', () => {
  range(101).forEach((positionS) => recorder.recordPosition(positionS, false));
  expect(saves.at(-1).watchedRanges).toEqual([]);
});

it('saves nothing when the position has not changed', () => {
  recorder.recordPosition(0.4, true);
  recorder.saveChanges();
  expect(saves).toEqual([]);
});
