import { formatVideoTime, parseTranscript } from './transcript';

it.each([
  ['1:05 Soak\nUse a big bowl.', { startS: 65, heading: 'Soak', text: 'Use a big bowl.' }],
  ['1:00:05 Use a big bowl.', { startS: 3605, heading: null, text: 'Use a big bowl.' }],
  ['1:3 is the ratio.', { startS: null, heading: null, text: '1:3 is the ratio.' }],
])('parses the paragraph %j', (text, expected) => {
  expect(parseTranscript(text)).toEqual([expected]);
});

it('splits paragraphs at blank lines', () => {
  expect(parseTranscript('\nOne\n \n\nTwo\n').map(({ text }) => text)).toEqual(['One', 'Two']);
});

it('pads the seconds of a time', () => {
  expect(formatVideoTime(65)).toBe('1:05');
});
