import { render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { BUILT_IN_CATALOG, buildWall } from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import { resolveWall } from '../../api/wall/resolveWall';
import { LocalizerProvider } from '../common/useLocalizer';
import { LayerNames } from './LayerNames';

test('numbers the layers in order across both columns', () => {
  const { layers } = resolveWall(buildWall({ templateId: 'oldBrick' }), BUILT_IN_CATALOG);

  render(
    <Provider store={createTestStore().store}>
      <LocalizerProvider>
        <LayerNames layers={layers} catalog={BUILT_IN_CATALOG} />
      </LocalizerProvider>
    </Provider>,
  );

  expect(screen.root).toHaveTextContent('1Lime plaster2Solid brick3Lime-cement render');
});
