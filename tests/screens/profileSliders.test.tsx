import { fireEvent, screen } from '@testing-library/react-native';

import { renderProfileEditor } from '../support/renderSchedules';
import { measureDragRenders, startSliderDrag, TRACK_WIDTH } from '../support/sliderDrag';

function getSlider(name) {
  return screen.getByRole('slider', { name });
}

async function dragSliderTo(name, x) {
  const drag = await startSliderDrag(name);
  await drag.moveTo(x);
  await drag.endDrag();
}

test.each([
  ['Start before alarm', '0 min', '90 min'],
  ['Duration', '0 min', '90 min'],
  ['Start temperature', '1500 K', '6500 K'],
  ['Start brightness', '1 %', '100 %'],
  ['End temperature', '1500 K', '6500 K'],
  ['End brightness', '1 %', '100 %'],
  ['Twilight duration', '0 min', '30 min'],
  ['Twilight brightness', '1 %', '30 %'],
  ['Switch off after alarm', '1 min', '120 min'],
])('"%s" ranges from %s to %s', async (name, minText, maxText) => {
  await renderProfileEditor({ twilightOn: true, startColor: { mode: 'kelvin', kelvin: 2700 } });

  await dragSliderTo(name, -50);
  expect(getSlider(name)).toHaveAccessibilityValue({ text: minText });

  await dragSliderTo(name, TRACK_WIDTH + 50);
  expect(getSlider(name)).toHaveAccessibilityValue({ text: maxText });
});

test('saves a dragged value', async () => {
  const app = await renderProfileEditor();

  await dragSliderTo('Duration', TRACK_WIDTH / 2);
  await app.pressButton('Save');

  expect((await app.getStatus()).profiles).toMatchObject([{ durationMin: 45 }]);
});

test('shows the value before the drag ends', async () => {
  await renderProfileEditor();
  const drag = await startSliderDrag('Duration');

  await drag.moveTo(TRACK_WIDTH / 2);

  expect(screen.getByText('45 min', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('does not re-render the screen until the drag ends', async () => {
  await renderProfileEditor();

  expect(await measureDragRenders('Duration', 30)).toEqual({ dragRenderCount: 0, releaseRenderCount: 1 });
});

test.each([
  ['Increase duration', 31],
  ['Decrease duration', 29],
])('"%s" changes 30 to %d', async (buttonName, expectedValue) => {
  const app = await renderProfileEditor();

  await app.pressButton(buttonName);

  expect(getSlider('Duration')).toHaveAccessibilityValue({ now: expectedValue });
});

test.each([
  ['increment', 50, 51],
  ['decrement', 50, 49],
  ['increment', 100, 100],
])("TalkBack's %s changes %d to %d", async (actionName, endBri, expectedValue) => {
  await renderProfileEditor({ endBri });

  fireEvent(getSlider('End brightness'), 'accessibilityAction', { nativeEvent: { actionName } });

  expect(getSlider('End brightness')).toHaveAccessibilityValue({ now: expectedValue });
});
