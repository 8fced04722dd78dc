import { act, fireEvent, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import { useAccount } from '../state/account/account.js';
import { currentLibrary } from '../state/library/library.js';
import { queryClient } from '../state/library/queries.js';
import { testItem } from '../storage/testing/testLibrary.js';
import { eventually, press, renderApp, see } from '../testing/renderApp.js';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const ANSWERS = { gatto: 'cat', cane: 'dog', volpe: 'fox', gufo: 'owl' };
const FRAME_MS = 200;
const DRAWN = { includeHiddenElements: true };

// Frames are given by hand, so that the games do not run while a slow machine renders.
const frames = new Set();
let now = 0;

beforeEach(() => {
  jest.clearAllMocks();
  frames.clear();
  jest.spyOn(globalThis, 'requestAnimationFrame').mockImplementation((frame) => {
    frames.add(frame);
    return frame;
  });
  jest.spyOn(globalThis, 'cancelAnimationFrame').mockImplementation((id) => frames.delete(id));
});

function pass(seconds) {
  for (let ms = 0; ms < seconds * 1000; ms += FRAME_MS) {
    const due = [...frames];
    frames.clear();
    now += FRAME_MS;
    act(() => due.forEach((frame) => frame(now)));
  }
}

const setAppState = (status) =>
  act(async () =>
    AppState.addEventListener.mock.calls.forEach(
      ([name, tell]) => name === 'change' && tell(status),
    ),
  );

const textOf = (node) => node.children.join('');
const rightAnswer = () => ANSWERS[textOf(screen.getByTestId('prompt'))];
const rightOption = () => screen.getAllByTestId('option').map(textOf).indexOf(rightAnswer());
const heightOf = (testId, index = 0) => screen.getAllByTestId(testId, DRAWN)[index].props.matrix[5];

async function start(mode) {
  await renderApp();
  await press('Continue as guest');
  await see('Create collection');
  await act(async () => {
    const items = Object.entries(ANSWERS).map((pair) => testItem(...pair));
    await currentLibrary().items.addMany({ collection: { title: 'Animals' } }, items);
    useAccount.setState({ entitlements: [{ tier: 'study', expiresAt: Date.now() + 3_600_000 }] });
    await queryClient.invalidateQueries();
  });
  await press(/^Animals/);
  await press(new RegExp(`^${mode}`));
  await see(/^1 \/ /);
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
}

function layOutField() {
  const nativeEvent = { layout: { width: 358, height: 420 } };
  fireEvent(screen.getByTestId('field', DRAWN), 'layout', { nativeEvent });
}

test('Quick Pick stops in the background, times out, and lets the screen sleep after', async () => {
  await start('Quick Pick');
  pass(2);
  await setAppState('background');
  pass(6);
  await setAppState('active');
  expect(textOf(screen.getByTestId('seconds'))).toBe('4');
  pass(6);
  await see(/^Time ran out/);
  expect(textOf(screen.getByTestId('answer'))).toBe(rightAnswer());
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  await press('Leave session');
  await eventually(() => expect(deactivateKeepAwake).toHaveBeenCalledTimes(1));
});

test('Millionaire shows 15 rungs, and uses each lifeline once', async () => {
  await start('Millionaire');
  expect(screen.getAllByTestId('rung')).toHaveLength(15);
  await press('50/50');
  expect(screen.getAllByTestId('option')).toHaveLength(2);
  expect(screen.getByRole('button', { name: '50/50' })).toBeDisabled();
  await press('Skip');
  expect(screen.getByRole('button', { name: 'Skip' })).toBeDisabled();
  await press(rightAnswer());
  await see('Question 2 for 200 points');
});

test('Invaders fall, and a tap on the right lane scores', async () => {
  await start('Invaders');
  layOutField();
  const before = heightOf('target');
  pass(2);
  expect(heightOf('target')).toBeGreaterThan(before);
  await press(`Shoot ${'ABCD'[rightOption()]}`);
  pass(1);
  expect(screen.getByLabelText('Score 100')).toBeTruthy();
  await see('2 / 4');
});

test('Flappy is flown by taps, and an idle round costs a life', async () => {
  await start('Flappy');
  layOutField();
  const gap = heightOf('target', rightOption());
  pass(1);
  await press('Flap');
  for (let frame = 0; frame < 40 && screen.queryByLabelText('Flap'); frame += 1) {
    if (heightOf('bird') > gap + 8) fireEvent(screen.getByLabelText('Flap'), 'pressIn');
    pass(FRAME_MS / 1000);
  }
  expect(screen.getByLabelText('Score 100')).toBeTruthy();
  await see('2 / 4');
  pass(12);
  await see(/^You hit the wall/);
  expect(screen.getByLabelText('2 lives left')).toBeTruthy();
});
