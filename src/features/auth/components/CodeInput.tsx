import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { inputStyles } from '../../../shared/components/inputStyles';
import { colors, spacing } from '../../../shared/constants/theme';

export const CODE_LENGTH = 6;

const CELL_HEIGHT = 64;
/** iOS delivers no touch, and so offers no Paste, to a view with an opacity of 0.01 or less. */
const MIN_TOUCHABLE_OPACITY = 0.02;

interface CodeInputProps {
  value: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One invisible input over six cells, so that paste and autofill deliver the whole code. */
export function CodeInput({ value, isInvalid, onChange }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              inputStyles.frame,
              styles.cell,
              isInvalid && inputStyles.invalid,
              isFocused && index === value.length && inputStyles.focused,
            ]}
          >
            <AppText variant="headline">{value[index]}</AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('auth.code.label')}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance="dark"
        caretHidden
        value={value}
        onChangeText={text => onChange(extractCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

/** Accepts typed digits, "123 456", or a pasted sentence that contains the code. */
function extractCode(text: string): string {
  return /\d{6}/.exec(text)?.[0] ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1, minHeight: CELL_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  input: { opacity: MIN_TOUCHABLE_OPACITY, color: colors.transparent },
});
