import { checkUploadLimits } from '@/services/drill/uploadLimits';
import { MEGABYTE } from '@core/contract/limits';

const file = (name, sizeBytes) => ({ uri: `file:///${name}`, name, sizeBytes });
const checking =
  (...files) =>
  () =>
    checkUploadLimits(files);

it.each([
  [
    'Opener.3DA',
    100,
    'Opener.3DA is 101 MB. A drill file can be up to 100 MB.',
  ],
  ['Opener.mp3', 50, 'Opener.mp3 is 51 MB. An audio file can be up to 50 MB.'],
  ['Floor.jpeg', 25, 'Floor.jpeg is 26 MB. A picture can be up to 25 MB.'],
  ['Show.zip', 500, 'That is 501 MB in all. One upload can be up to 500 MB.'],
])('%s may be %d MB and not a byte more', (name, megabytes, message) => {
  expect(checking(file(name, megabytes * MEGABYTE))).not.toThrow();
  expect(checking(file(name, megabytes * MEGABYTE + 1))).toThrow(message);
});

it('files count together toward the size of an upload', () => {
  const files = Array(11).fill(file('Part.wav', 50 * MEGABYTE));
  expect(checking(...files)).toThrow('That is 550 MB in all.');
});

it('an upload may have 100 files', () => {
  const files = Array(101).fill(file('Part.3da', 1));
  expect(checking(...files.slice(1))).not.toThrow();
  expect(checking(...files)).toThrow('Pick at most 100 files at once.');
});
