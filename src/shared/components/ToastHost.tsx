import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { hideToast, useToastStore } from '../../store/toastStore';
import { colors, shadows, sizes, spacing } from '../constants/theme';
import { Notice } from './Notice';

const TOAST_DURATION_MS = 3_500;

export function ToastHost(): ReactElement | null {
  const toast = useToastStore(state => state.toast);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    toast && (
      <View style={styles.host}>
        <Notice message={toast.message} tone={toast.tone} style={styles.toast} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  // Between the manoeuvre card and the trip sheet, neither of which may be covered.
  host: {
    position: 'absolute',
    top: '42%',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexShrink: 1,
    maxWidth: sizes.dockedPanelWidth,
    borderColor: colors.muted,
    backgroundColor: colors.raised,
    boxShadow: shadows.overMap,
  },
});
