import Layers from 'lucide-react-native/icons/layers';
import { type ReactElement, useState } from 'react';
import { MAX_LAYER_COUNT } from '../../api/calculation';
import { selectEditedWall } from '../../api/store/editor';
import { EmptyState } from '../common/EmptyState';
import { useLocalizer } from '../common/useLocalizer';
import { useAppSelector } from '../common/useStore';
import { MaterialChoice } from './MaterialChoice';
import { PositionRow } from './PositionRow';

type Props = { layerId: string; onChosen(): void };

/** The position and material of a layer to add. By default it goes outside. */
export function NewLayerChoice({ layerId, onChosen }: Props): ReactElement {
  const { t } = useLocalizer();
  const { layers } = useAppSelector(selectEditedWall);
  const [chosenIndex, setChosenIndex] = useState(MAX_LAYER_COUNT);
  // An undo can remove or restore layers while the choice is open.
  const layerIndex = Math.min(chosenIndex, layers.length);

  if (layers.length >= MAX_LAYER_COUNT) {
    return (
      <EmptyState
        icon={Layers}
        title={t('layer.choice.fullTitle')}
        message={t('editor.layerLimit', { max: MAX_LAYER_COUNT })}
      />
    );
  }
  return (
    <MaterialChoice
      layerId={layerId}
      layerIndex={layerIndex}
      header={
        layers.length > 0 && <PositionRow layers={layers} layerIndex={layerIndex} onChange={setChosenIndex} />
      }
      onChosen={onChosen}
    />
  );
}
