import { fireEvent, screen } from '@testing-library/react-native';
import { Switch } from 'react-native';
import { buildWall } from '../../../test/builders';
import {
  buildLinedWall,
  renderLayerSheet,
  waitForStoredLayers,
  withinFooter,
} from '../../../test/layerSheet';
import { fillField, pressButton } from '../../../test/renderApp';

const US_OPTIONS = { settings: { unitSystem: 'us' as const } };
const FRAMING = { areaFraction: 0.15, lambda: 0.13 };

function switchFraming(isOn: boolean) {
  fireEvent(screen.getByLabelText('Between studs or rafters'), 'valueChange', isOn);
}

describe('figures from a data sheet', () => {
  test('an override names the value that it replaces', async () => {
    await renderLayerSheet(3, buildLinedWall());
    await pressButton('Figures from a data sheet');
    await fillField('Thermal conductivity λ', '0,032');
    expect(screen.getByText('Your figure, in place of 0.035 W/mK.')).toBeOnTheScreen();
  });

  test("an empty field marks its placeholder as the material's value", async () => {
    await renderLayerSheet(3, buildLinedWall());
    await pressButton('Figures from a data sheet');
    expect(screen.getByPlaceholderText('0.035 (material)')).toBeOnTheScreen();
  });

  test('a reset removes the override', async () => {
    const { repositories } = await renderLayerSheet(3, buildLinedWall({ muOverride: 5 }));
    await pressButton('Reset: Vapour resistance factor μ');
    await waitForStoredLayers(repositories, layers => expect(layers[2].muOverride).toBeUndefined());
  });

  test('μ is marked as unused while sd is set', async () => {
    await renderLayerSheet(3, buildLinedWall({ muOverride: 5, sdOverride: 1 }));
    expect(screen.getByText(/Not used while “sd value” is filled in/)).toBeOnTheScreen();
  });

  test('a figure is explained on a tap', async () => {
    await renderLayerSheet(2, buildLinedWall());
    await pressButton('Explain: sd value');
    expect(screen.getByText(/as metres of still air/)).toBeOnTheScreen();
  });

  test('R-21 for a 5 1/2 in batt is stored as λ', async () => {
    const { repositories } = await renderLayerSheet(3, buildLinedWall(), US_OPTIONS);
    await fillField('Thickness', '5 1/2');
    await pressButton('Figures from a data sheet');
    await fillField('R-value of the whole layer', 'R-21');
    await waitForStoredLayers(repositories, layers =>
      expect(layers[2].lambdaOverride).toBeCloseTo(0.03777, 5),
    );
  });

  test('an R-value keeps its text while it is typed', async () => {
    await renderLayerSheet(3, buildLinedWall({ lambdaOverride: 0.04 }), US_OPTIONS);
    const field = screen.getByLabelText('R-value of the whole layer');
    fireEvent.changeText(field, '13.');
    expect(field).toHaveDisplayValue('13.');
  });

  test('perms are stored as sd', async () => {
    const { repositories } = await renderLayerSheet(2, buildLinedWall(), US_OPTIONS);
    await fillField('Permeance', '1');
    await waitForStoredLayers(repositories, layers => expect(layers[1].sdOverride).toBeCloseTo(3.5, 1));
  });

  test('a sheet’s thickness in inches is also given in mil', async () => {
    await renderLayerSheet(2, buildLinedWall(), US_OPTIONS);
    await fillField('Thickness', '0.01');
    expect(screen.getByText(/^That is 10\smil\./)).toBeOnTheScreen();
  });

  test('a common sd value gives the verdict that it shows', async () => {
    await renderLayerSheet(2, buildLinedWall());
    fireEvent.press(await screen.findByRole('radio', { name: /^10\sm, Safe$/ }));
    expect(withinFooter().getByText('Safe')).toBeOnTheScreen();
  });
});

describe('studs or rafters', () => {
  test('a preset stores its width and spacing', async () => {
    const { repositories } = await renderLayerSheet(3, buildLinedWall(), US_OPTIONS);
    switchFraming(true);
    fireEvent.press(screen.getByRole('radio', { name: /@ 24\sin/ }));
    await waitForStoredLayers(repositories, layers =>
      expect(layers[2].framing).toEqual({
        areaFraction: 0.0625,
        lambda: 0.13,
        dimensions: { widthMm: 38.1, spacingMm: 609.6 },
      }),
    );
  });

  test('a spacing smaller than the width is refused', async () => {
    await renderLayerSheet(3, buildLinedWall());
    switchFraming(true);
    await fillField('Centre to centre', '55');
    expect(await screen.findByText(/Enter a value from 66.7 to 3000 mm/)).toBeOnTheScreen();
  });

  test('a percentage replaces width and spacing', async () => {
    const { repositories } = await renderLayerSheet(3, buildLinedWall());
    switchFraming(true);
    fireEvent.press(screen.getByRole('radio', { name: 'Percentage' }));
    await fillField('Share of timber', '15');
    await waitForStoredLayers(repositories, layers => expect(layers[2].framing).toEqual(FRAMING));
  });

  test('steel studs are named as outside the method', async () => {
    await renderLayerSheet(3, buildLinedWall({ framing: FRAMING }));
    expect(screen.getByText(/steel studs are outside this method/)).toBeOnTheScreen();
  });

  test('a fourth framed layer is refused with the reason', async () => {
    const framedLayer: [string, number, object] = ['stone_wool', 60, { framing: FRAMING }];
    await renderLayerSheet(4, buildWall({ layers: [framedLayer, framedLayer, framedLayer, ['eps']] }));
    expect(screen.getByText(/At most 3 layers can have studs/)).toBeOnTheScreen();
    expect(screen.UNSAFE_getByType(Switch).props.disabled).toBe(true);
  });
});
