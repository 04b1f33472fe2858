import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createId } from '../../api/createId';
import { nameSchema } from '../../api/storage/fieldSchemas';
import { editWall, selectEditedWall } from '../../api/store/editor';
import { MAX_NAME_LENGTH } from '../../api/wall/limits';
import { createEscapeHandler } from '../common/createEscapeHandler';
import { Header } from '../common/Header';
import { Icon } from '../common/Icon';
import { PinnedBar } from '../common/PinnedBar';
import { Text } from '../common/Text';
import { FieldError, TextField } from '../common/TextField';
import { Touchable } from '../common/Touchable';
import { useIsNarrowLayout } from '../common/useIsNarrowLayout';
import { useLocalizer } from '../common/useLocalizer';
import { useAppDispatch, useAppSelector } from '../common/useStore';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme';

type Draft = {
  text: string;
  isValid: boolean;
  undoKey: string;
  initialName: string;
  /** The name that `text` produced. Any other name came from outside, such as an undo, and ends the edit. */
  expectedName: string;
};

/** A header with the wall's name. Valid text renames it at each keystroke; invalid text restores the name. */
export function WallNameHeader({ actions }: { actions: ReactNode }): ReactElement {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const name = useAppSelector(state => selectEditedWall(state).name);
  const [draft, setDraft] = useState<Draft | null>(null);

  if (draft && draft.expectedName !== name) {
    setDraft(null);
  }

  if (!draft) {
    const startEditing = (): void =>
      setDraft({ text: name, isValid: true, undoKey: createId(), initialName: name, expectedName: name });
    return (
      <View>
        <Header title={<NameButton name={name} onPress={startEditing} />} actions={actions} />
      </View>
    );
  }

  const changeText = (text: string): void => {
    const parsed = nameSchema.safeParse(text.trim());
    const expectedName = parsed.data ?? draft.initialName;
    setDraft({ ...draft, text, isValid: parsed.success, expectedName });
    dispatch(editWall({ name: expectedName }, draft.undoKey));
  };

  const finishEditing = (): void => {
    // Text that is too long stays, with its error, so that it can be shortened.
    if (draft.isValid || draft.text.trim() === '') {
      setDraft(null);
    }
  };

  const cancelEditing = (): void => {
    dispatch(editWall({ name: draft.initialName }, draft.undoKey));
    setDraft(null);
  };

  const field = (
    <TextField
      label={t('editor.name.label')}
      isLabelHidden
      placeholder={t('editor.name.label')}
      autoFocus
      selectTextOnFocus
      value={draft.text}
      onChangeText={changeText}
      onBlur={finishEditing}
      onKeyPress={createEscapeHandler(cancelEditing)}
      aria-invalid={!draft.isValid}
      style={styles.field}
    />
  );

  return (
    <View>
      <Header title={field} actions={actions} />
      {!draft.isValid && (
        <PinnedBar style={styles.error}>
          <FieldError message={t('editor.name.error', { max: MAX_NAME_LENGTH })} />
        </PinnedBar>
      )}
    </View>
  );
}

function NameButton({ name, onPress }: { name: string; onPress(): void }): ReactElement {
  const { t } = useLocalizer();
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <View role="heading" style={styles.titleRow}>
      <View style={styles.spacer} />
      <Touchable label={t('editor.name.rename', { name })} onPress={onPress} style={styles.title}>
        <Text
          variant="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={[styles.name, isNarrowLayout && styles.narrowName]}
        >
          {name}
        </Text>
        <Icon icon={Pencil} color="secondaryText" size={14} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', justifyContent: 'center', paddingRight: spacing.sm },
  /** Centres the title between one button and two, and gives way first to a long name. */
  spacer: { width: MIN_TOUCH_SIZE + spacing.sm, flexShrink: 10000 },
  title: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 6,
    marginHorizontal: -6,
    borderRadius: radius.control,
  },
  // A browser adds the ellipsis after centring the line, so it needs the padding.
  name: {
    flexShrink: 1,
    minWidth: 0,
    paddingRight: spacing.sm,
    marginRight: -spacing.xs,
    textAlign: 'center',
    fontSize: 17,
  },
  narrowName: { fontSize: 15, lineHeight: 19 },
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  field: { margin: spacing.xs },
});
