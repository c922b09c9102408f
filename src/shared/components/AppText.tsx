import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, typography, type ColorName, type TextVariant } from '../constants/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentred?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentred = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      testID={textProps.allowFontScaling === false ? 'unscaled-text' : undefined}
      {...textProps}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color] },
        isCentred && styles.centred,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
  centred: { textAlign: 'center' },
});
