import { type ReactElement, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { flushEdits } from '../../api/store/editor';
import type { ScreenProps } from '../../navigation/routes';
import { DeferredContent } from '../common/DeferredContent';
import { DelayedStoreProvider } from '../common/DelayedStoreProvider';
import { layoutStyles } from '../common/layoutStyles';
import { Screen } from '../common/Screen';
import { useAppDispatch } from '../common/useStore';
import { ResultPane } from '../result/ResultPane';
import { EDITOR_PANE_WIDTH, MAX_CONTENT_WIDTH, spacing, useIsWideLayout, useTheme } from '../theme';
import { BuildUpEditor } from './BuildUpEditor';
import { EditorHeader } from './EditorHeader';
import { ResultStrip } from './ResultStrip';
import { VerdictAnnouncer } from './VerdictAnnouncer';

export function EditorScreen({ navigation }: ScreenProps<'Editor'>): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  // In the wide layout, the result pane has the right edge of the screen.
  const editorInsets = useMemo(
    () => (isWideLayout ? { ...insets, right: 0 } : insets),
    [insets, isWideLayout],
  );
  const dispatch = useAppDispatch();

  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(flushEdits())),
    [navigation, dispatch],
  );

  return (
    <View style={[styles.panes, { backgroundColor: colors.background }]}>
      <VerdictAnnouncer />
      <View style={isWideLayout ? styles.editorPane : layoutStyles.fill}>
        <SafeAreaInsetsContext value={editorInsets}>
          <DelayedStoreProvider>
            <Screen header={<EditorHeader />} footer={!isWideLayout && <ResultStrip />}>
              <DeferredContent>
                <BuildUpEditor />
              </DeferredContent>
            </Screen>
          </DelayedStoreProvider>
        </SafeAreaInsetsContext>
      </View>
      {isWideLayout && (
        <View
          style={[
            styles.resultPane,
            { borderColor: colors.border, paddingTop: insets.top + spacing.md, paddingRight: insets.right },
          ]}
        >
          <DeferredContent>
            <ResultPane />
          </DeferredContent>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  editorPane: { width: EDITOR_PANE_WIDTH },
  resultPane: { flex: 1, maxWidth: MAX_CONTENT_WIDTH, borderLeftWidth: 1, borderRightWidth: 1 },
});
