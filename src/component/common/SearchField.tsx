import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { createEscapeHandler } from './createEscapeHandler';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';
import { useIsNarrowLayout } from './useIsNarrowLayout';
import { useLocalizer } from './useLocalizer';

type Props = { label: string; query: string; onChange(query: string): void };

export function SearchField({ label, query, onChange }: Props): ReactElement {
  const { t } = useLocalizer();
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={isNarrowLayout ? t('common.search') : label}
      value={query}
      onChangeText={onChange}
      onKeyPress={query === '' ? undefined : createEscapeHandler(() => onChange(''))}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon icon={Search} color="secondaryText" size={18} />}
      trailing={
        query !== '' && (
          <View style={styles.clearButton}>
            <IconButton
              label={t('common.clearSearch')}
              icon={X}
              color="secondaryText"
              size={18}
              onPress={() => onChange('')}
            />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginRight: -spacing.md } });
