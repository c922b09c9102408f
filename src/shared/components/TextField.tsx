import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, fonts, radii, sizes, spacing, typography } from '../constants/theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  error?: string;
  onBlur?: () => void;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <AppText variant="overline" color="muted">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[
          styles.input,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
          style,
        ]}
      />
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: {
    minHeight: sizes.drivingTouchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fonts.semiBold,
    fontSize: typography.emphasis.fontSize,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
});
