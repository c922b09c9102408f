import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon } from '../../../shared/components/Icon';
import { IconButton } from '../../../shared/components/IconButton';
import { Spinner } from '../../../shared/components/Spinner';
import { colors, fonts, radii, sizes, spacing, typography } from '../../../shared/constants/theme';

const MAX_TEXT_LENGTH = 2_000;
const ICON_SIZE = 26;

interface SearchFieldProps {
  text: string;
  isLoading: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function SearchField({
  text,
  isLoading,
  onChangeText,
  onSubmit,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  function clearText(): void {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={[styles.field, isFocused && styles.focused]}>
      <View style={styles.icon}>
        {isLoading ? <Spinner /> : <Icon name="magnify" size={ICON_SIZE} color="accent" />}
      </View>
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={t('search.inputLabel')}
        placeholder={t('search.placeholder')}
        value={text}
        maxLength={MAX_TEXT_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance="dark"
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          color="secondary"
          label={t('search.clear')}
          onPress={clearText}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  icon: { width: ICON_SIZE, alignItems: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.drivingTouchTarget,
    paddingLeft: spacing.sm,
    color: colors.text,
    fontFamily: fonts.semiBold,
    fontSize: typography.emphasis.fontSize,
    // The field's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
