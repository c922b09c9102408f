import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const TAB_EDGES: Edge[] = ['top', 'left', 'right'];

interface ScreenProps {
  title?: string;
  onBack?: () => void;
  headerAction?: ReactNode;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  /** True for a tab's screen, where the tab bar covers the bottom inset. */
  isTab?: boolean;
  /** False when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The frame of every screen that has no map. */
export function Screen({
  title,
  onBack,
  headerAction,
  footer,
  isTab = false,
  isScrollable = true,
  children,
}: ScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SafeAreaView edges={isTab ? TAB_EDGES : undefined} style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        {title !== undefined && (
          <View style={styles.header}>
            {onBack && (
              <IconButton
                icon="arrow-left"
                label={t('common.back')}
                onPress={onBack}
                style={styles.backButton}
              />
            )}
            <AppText role="heading" variant={onBack ? 'heading' : 'title'} style={styles.fill}>
              {title}
            </AppText>
            {headerAction}
          </View>
        )}
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  fill: { flex: 1 },
  header: {
    minHeight: sizes.touchTarget + spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  backButton: { marginLeft: -spacing.md, marginRight: spacing.xs },
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
