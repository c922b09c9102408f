import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { colors, radii } from '../../../shared/constants/theme';

const DISC_SIZE = 30;
const ICON_SIZE = 17;

/** Marks a restriction that an exemption opens. */
export function ExemptionDisc({ icon }: { icon: IconName }): ReactElement {
  return (
    <View style={styles.disc}>
      <Icon name={icon} size={ICON_SIZE} color="onExemption" />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.onExemption,
    backgroundColor: colors.exemption,
  },
});
