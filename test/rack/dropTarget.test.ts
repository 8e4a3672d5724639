import { findDropTargetId } from '@/lib/rack/dropTarget';

const GEAR = [
  { id: 'switch', ru: 1 },
  { id: 'dsp', ru: 1 },
  { id: 'amp', ru: 4 },
  { id: 'ups', ru: 2 },
];

test.each([
  [0, 'dsp'],
  [-0.4, 'dsp'],
  [-0.6, 'switch'],
  [1.9, 'dsp'],
  [2.1, 'amp'],
  [5.1, 'ups'],
  [99, 'ups'],
])('dragging the DSP by %d RU targets the %s', (offsetRu, expectedId) => {
  expect(findDropTargetId(GEAR, 'dsp', offsetRu)).toBe(expectedId);
});
