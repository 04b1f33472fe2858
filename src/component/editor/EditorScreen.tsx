import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { flushEdits } from '../../api/store/editor';
import type { ScreenProps } from '../../navigation/routes';
import { layoutStyles } from '../common/layoutStyles';
import { Screen } from '../common/Screen';
import { useAppDispatch } from '../common/useStore';
import { ResultPane } from '../result/ResultPane';
import { spacing, useIsWideLayout, useTheme } from '../theme';
import { BuildUpEditor } from './BuildUpEditor';
import { EditorHeader } from './EditorHeader';
import { ResultStrip } from './ResultStrip';

/** Equals the width of a sheet's side panel, which covers the editor and leaves the result in view. */
const EDITOR_PANE_WIDTH = 460;

export function EditorScreen({ navigation }: ScreenProps<'Editor'>): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  const dispatch = useAppDispatch();

  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(flushEdits())),
    [navigation, dispatch],
  );

  return (
    <View style={styles.panes}>
      <View style={isWideLayout ? styles.editorPane : layoutStyles.fill}>
        <Screen header={<EditorHeader />} footer={!isWideLayout && <ResultStrip />}>
          <BuildUpEditor />
        </Screen>
      </View>
      {isWideLayout && (
        <View
          style={[
            styles.resultPane,
            { borderColor: colors.border, paddingTop: insets.top + spacing.md, paddingRight: insets.right },
          ]}
        >
          <ResultPane />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  editorPane: { width: EDITOR_PANE_WIDTH },
  resultPane: { flex: 1, borderLeftWidth: 1 },
});
