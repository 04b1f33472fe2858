import { StackActions, useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { saveEditedWall, selectEditedWall } from '../../api/store/editor';
import type { FixFindings } from '../../api/wall/fixFindings';
import { Button } from '../common/Button';
import { Footer } from '../common/Footer';
import { IconButton } from '../common/IconButton';
import { useShowToast } from '../common/Toast';
import { useAsyncAction } from '../common/useAsyncAction';
import { useLocalizer } from '../common/useLocalizer';
import { useAppDispatch, useAppSelector } from '../common/useStore';
import { spacing } from '../theme';
import { useCopyReport } from './useCopyReport';

/** On a narrower screen the icon would push Save into a second row. */
const MIN_WIDTH_FOR_ICON = 360;
/** Below this width, divided by the text scale, the label would do so too. */
const MIN_WIDTH_FOR_LABEL = 300;

type Props = {
  findings: FixFindings | undefined;
  /** For a layout without the header's share button. */
  hasPdfButton?: boolean;
};

export function ResultFooter({ findings, hasPdfButton }: Props): ReactElement {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const name = useAppSelector(state => selectEditedWall(state).name);
  const { isWaiting, copyReport } = useCopyReport(findings);

  function showSaveFailure(): void {
    showToast({ message: t('result.saveFailed') });
  }

  const save = useAsyncAction(async () => {
    if (!(await dispatch(saveEditedWall()))) {
      showSaveFailure();
      return;
    }
    showToast({ message: t('result.saved', { name }) });
    // The user may have left during the write.
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.popToTop());
    }
  }, showSaveFailure);

  return (
    <Footer>
      <View style={styles.buttons}>
        {width / fontScale < MIN_WIDTH_FOR_LABEL ? (
          <IconButton
            label={t('result.copy')}
            icon={Copy}
            isTinted
            isDisabled={isWaiting}
            onPress={copyReport}
          />
        ) : (
          <Button
            label={t('result.copy')}
            icon={width >= MIN_WIDTH_FOR_ICON ? Copy : undefined}
            variant="secondary"
            isBusy={isWaiting}
            style={styles.button}
            onPress={copyReport}
          />
        )}
        {hasPdfButton && (
          <Button
            label={t('result.pdf')}
            accessibilityLabel={t('result.sharePdf')}
            icon={Share}
            variant="secondary"
            style={styles.button}
            onPress={() => navigation.navigate('PdfReport', {})}
          />
        )}
        <Button label={t('common.save')} style={[styles.button, styles.saveButton]} onPress={save.run} />
      </View>
    </Footer>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.md },
  saveButton: { flexGrow: 5 },
});
