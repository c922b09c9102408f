import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { fonts, signColors } from '../../../shared/constants/theme';

/** A road number in the colours of its direction signs. */
export function RoadNumberBadge({ roadNumber }: { roadNumber: string }): ReactElement {
  // Where two routes share a road, OpenStreetMap separates their numbers with a semicolon.
  const [firstNumber = roadNumber] = roadNumber.split(';');
  return (
    <AppText
      variant="bodyStrong"
      numberOfLines={1}
      style={[styles.badge, styles[getSignKind(firstNumber)]]}
    >
      {firstNumber}
    </AppText>
  );
}

function getSignKind(roadNumber: string): 'motorway' | 'primary' | 'local' {
  if (/^M\d|\(M\)$/.test(roadNumber)) {
    return 'motorway';
  }
  return roadNumber.startsWith('A') ? 'primary' : 'local';
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 0,
    overflow: 'hidden',
    paddingHorizontal: 6,
    paddingBottom: 1,
    borderRadius: 5,
    fontFamily: fonts.bold,
  },
  motorway: { backgroundColor: signColors.motorwayBlue, color: signColors.white },
  primary: { backgroundColor: signColors.primaryGreen, color: signColors.yellow },
  local: { backgroundColor: signColors.white, color: signColors.black },
});
