import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { impactAsync } from 'expo-haptics';
import { shareAsync } from 'expo-sharing';
import { File } from 'expo-file-system';
import { Profiler } from 'react';
import { Linking } from 'react-native';

import { paidListing } from '@/api/services/entitlements';
import { sharer } from '@/api/services/sharer';
import { LiveTranscript } from '@/components/answer/LiveTranscript';
import { CoreProvider } from '@/contexts/CoreContext';
import { writeSamplePractice } from '@/dev/sample/practice';

import { gradeOf, words } from '../support/answers';
import { memoryStore } from '../support/memoryStore';

// The browser tests run the screens on React Native for Web. These run them on React Native itself.
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-haptics');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true],
  isLoaded: () => true,
}));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@/components/answer/LiveTranscript', () => ({ LiveTranscript: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  Directory: jest.fn((...parts) => ({ uri: parts.join('/') })),
  File: jest.fn((folder, name) => ({ uri: `${folder.uri}/${name}`, create: jest.fn(), write: jest.fn() })),
}));

// Reanimated's own mock leaves this hook out.
jest.requireMock('react-native-reanimated').useReducedMotion = () => false;

const transcriptDrawn = jest.fn();
const RealTranscript = jest.requireActual('@/components/answer/LiveTranscript').LiveTranscript;
LiveTranscript.mockImplementation((props) => (
  <Profiler id="transcript" onRender={transcriptDrawn}>
    <RealTranscript {...props} />
  </Profiler>
));

let listener;

async function open(initialUrl) {
  const storage = memoryStore();
  await writeSamplePractice(storage, 20);
  const services = {
    storage,
    sharer,
    entitlements: paidListing,
    grader: { grade: async () => gradeOf(4) },
    connectivity: { watch: (report) => (report(true), () => {}) },
    transcriber: {
      start: (_, given) => ((listener = given), { stop: () => given.onEnd({ outcome: 'stopped' }) }),
    },
  };
  renderRouter('app', {
    initialUrl,
    wrapper: ({ children }) => <CoreProvider services={services}>{children}</CoreProvider>,
  });
  await settle();
}

const settle = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

async function tap(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
}

test.each([
  ['/', 'Dimension averages'],
  ['/practice', 'Practice'],
  ['/panel', 'Captain mock panel'],
  ['/panels/sample-panel', 'Scorecard'],
  ['/stories', 'Stories'],
  ['/story/sample-story-0', 'Edit story'],
  ['/history', 'History'],
  ['/rubric', 'What caps a score'],
])('%s draws', async (path, name) => {
  await open(path);
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('a spoken answer is graded, and levels and ticks do not redraw its transcript', async () => {
  await open('/answer/cpt-50');
  await tap('Record');
  act(() => listener.onListening());
  act(() => listener.onFinal(words(40)));
  await tap('Your stories');
  expect(screen.getByText('Warehouse mayday, second alarm')).toBeOnTheScreen();
  await tap('Close stories');
  expect(transcriptDrawn).toHaveBeenCalled();

  transcriptDrawn.mockClear();
  act(() => listener.onLevel(0.5));
  await settle(20_000);
  expect(screen.getByLabelText('Microphone level')).toHaveAccessibilityValue({ now: 3 });
  expect(screen.getByRole('timer')).toHaveTextContent(/0:20/);
  expect(transcriptDrawn).not.toHaveBeenCalled();

  await tap('Stop');
  expect(impactAsync).toHaveBeenCalledTimes(2);
  await tap('Submit for grading');
  expect(screen.getByLabelText('Overall score 80 out of 100')).toBeOnTheScreen();
});

test('a denied microphone links to system settings', async () => {
  await open('/answer/cpt-50');
  await tap('Record');
  act(() => listener.onEnd({ outcome: 'denied' }));
  await tap('Open system settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('an export is written to the cache and handed to the share sheet', async () => {
  await open('/settings');
  await tap('Export as CSV');
  const file = File.mock.results[0].value;
  expect(file.write).toHaveBeenCalledWith(expect.stringContaining('sample-19'));
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^cache\/exports\/next-bugle-.*\.csv$/),
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});
