import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** Editor, Layer, Room, Climate, OwnClimate and Result show the wall that `openWall` put in the store. */
export type RootStackParamList = {
  Walls: undefined;
  Templates: undefined;
  Editor: undefined;
  /** Without `layerId`, the sheet starts with the material choice for a new layer. */
  Layer: { layerId?: string };
  Room: undefined;
  Climate: undefined;
  OwnClimate: undefined;
  Result: undefined;
  ComparePicker: { selectedWallIds?: string[] };
  Compare: { wallIds: string[] };
  /** Exports the comparison of `comparedWallIds`, or else the open wall. */
  PdfReport: { comparedWallIds?: string[] };
  Settings: undefined;
  Materials: undefined;
  MaterialForm: { materialId?: string };
  Backup: undefined;
  About: undefined;
  Licences: undefined;
};

export type ScreenProps<Route extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Route
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
