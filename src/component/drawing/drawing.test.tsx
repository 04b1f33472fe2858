import { fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { Rect } from 'react-native-svg';
import { BUILT_IN_CATALOG, buildWall } from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import { getAssessment } from '../../api/wall/assessment';
import { LocalizerProvider } from '../common/useLocalizer';
import { ProfileDrawing } from './ProfileDrawing';
import { WallSection } from './WallSection';
import { WaterChart } from './WaterChart';

const WET_WALL = getAssessment(buildWall({ templateId: 'insideInsulation' }), BUILT_IN_CATALOG);
const DRY_WALL = getAssessment(buildWall({ templateId: 'outsideInsulation' }), BUILT_IN_CATALOG);
const LAYOUT_EVENT = { nativeEvent: { layout: { width: 326, height: 230 } } };

function renderLocalised(element) {
  render(
    <Provider store={createTestStore().store}>
      <LocalizerProvider>{element}</LocalizerProvider>
    </Provider>,
  );
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test('draws a section across the measured width of its parent', () => {
  render(<WallSection layers={WET_WALL.input.layers.slice(3, 4)} height={80} />);

  fireEvent(screen.root, 'layout', LAYOUT_EVENT);

  expect(screen.UNSAFE_getByType(Rect).props.width).toBeCloseTo(326);
});

test('reads the outer surface for a tap beyond the wall', () => {
  renderLocalised(<ProfileDrawing assessment={WET_WALL} month={1} />);
  const drawing = screen.getByRole('img', { name: /in January/ });

  fireEvent(drawing, 'layout', LAYOUT_EVENT);
  fireEvent(drawing, 'responderRelease', { nativeEvent: { locationX: 320 } });

  expect(screen.getByText('507.5 mm from inside')).toBeOnTheScreen();
});

test('opens the readout at the wet plane from its button', () => {
  renderLocalised(<ProfileDrawing assessment={WET_WALL} month={1} />);

  pressButton('Read values');

  expect(screen.getByText('100 %')).toBeOnTheScreen();
});

test('steps the readout to the middle of the next layer', () => {
  renderLocalised(<ProfileDrawing assessment={DRY_WALL} month={1} />);

  pressButton('Read values');
  pressButton('Further outside');

  expect(screen.getByText('7.5 mm from inside')).toBeOnTheScreen();
});

test('selects a month from its button in the water chart', () => {
  const onSelectMonth = jest.fn();
  renderLocalised(<WaterChart result={WET_WALL.result} selectedMonth={1} onSelectMonth={onSelectMonth} />);

  pressButton(/^May: .*drying$/);

  expect(onSelectMonth).toHaveBeenCalledWith(5);
});

test('says that no water condenses in a dry wall', () => {
  renderLocalised(<WaterChart result={DRY_WALL.result} selectedMonth={1} onSelectMonth={jest.fn()} />);

  expect(screen.getByText('No water condenses in the layers.')).toBeOnTheScreen();
});
