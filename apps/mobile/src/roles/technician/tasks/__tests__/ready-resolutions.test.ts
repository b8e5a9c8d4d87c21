import { readyResolutions } from '../ready-resolutions';

const completedWith = (...notes: string[]) =>
  notes.map((resolutionNote, day) => ({
    resolutionNote,
    completedAt: `2027-03-1${day}T08:00:00Z`,
  }));

test('the last resolution comes first, then the most used, then common ones', () => {
  const tasks = completedWith(
    'New belt',
    'Oiled',
    'Oiled',
    'Once',
    'New belt',
    'Oiled',
    'New hook',
  );
  expect(readyResolutions(tasks)).toEqual([
    'New hook',
    'Oiled',
    'New belt',
    'Cleaned, oiled and tested',
  ]);
  expect(readyResolutions([])).toHaveLength(4);
});
