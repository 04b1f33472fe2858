import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Material } from '../../api/material/types';
import { MaterialSwatch } from '../drawing/MaterialSwatch';
import { radius } from '../theme';

const TILE_SIZE = 44;

type Props = { material: Pick<Material, 'id' | 'category' | 'woodBased'>; hasFraming?: boolean };

/** A material's swatch as the leading picture of a row. */
export function MaterialTile({ material, hasFraming }: Props): ReactElement {
  return (
    <View aria-hidden style={styles.tile}>
      <MaterialSwatch
        materialId={material.id}
        category={material.category}
        woodBased={material.woodBased}
        hasFraming={hasFraming}
        width={TILE_SIZE}
        height={TILE_SIZE}
      />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { borderRadius: radius.small, overflow: 'hidden' } });
