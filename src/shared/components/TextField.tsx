import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { inputStyles } from './inputStyles';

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
          inputStyles.frame,
          inputStyles.text,
          styles.input,
          isFocused && inputStyles.focused,
          error !== undefined && inputStyles.invalid,
          style,
        ]}
      />
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: { paddingHorizontal: spacing.lg },
});
