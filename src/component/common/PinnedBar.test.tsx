import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';

test('limits the font scale of a footer button to 1.4', async () => {
  await renderApp();
  expect(screen.getByText('New wall')).toHaveProp('maxFontSizeMultiplier', 1.4);
});

test('allows a font scale of 2 in scrolling content', async () => {
  await renderApp();
  expect(screen.getByText('No walls yet')).toHaveProp('maxFontSizeMultiplier', 2);
});
