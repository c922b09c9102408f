import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants/theme';
import { BrandMark } from './BrandMark';
import { Spinner } from './Spinner';

export function LoadingScreen(): ReactElement {
  return (
    <View style={styles.screen}>
      <BrandMark size={88} />
      <Spinner />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    backgroundColor: colors.background,
  },
});
