import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { AppText } from '../../../shared/components/AppText';
import { fonts, signColors } from '../../../shared/constants/theme';
import type { Limit } from '../utils/overlayMarkers';

const LIMIT_SIGN_SIZE = 54;
const MAX_SHORT_VALUE_LENGTH = 3;

/** The arrowheads that show which dimension is limited. A weight limit has none. */
const LIMIT_ARROW_PATHS: Record<Limit['dimension'], string | null> = {
  width: 'M8 22v10l6-5ZM46 22v10l-6-5Z',
  height: 'M21.5 9.5h11L27 16ZM21.5 44.5h11L27 38Z',
  length: 'M15 38l6-3.5v2.5h12v-2.5l6 3.5-6 3.5V39H21v2.5Z',
  weight: null,
};

export function LimitSign({ dimension, value }: Limit): ReactElement {
  const { t } = useTranslation();
  const isLongValue = String(value).length > MAX_SHORT_VALUE_LENGTH;
  const arrowPath = LIMIT_ARROW_PATHS[dimension];
  return (
    <View>
      <Svg width={LIMIT_SIGN_SIZE} height={LIMIT_SIGN_SIZE} viewBox="0 0 54 54">
        <Circle cx={27} cy={27} r={27} fill={signColors.white} />
        <Circle cx={27} cy={27} r={23.5} fill="none" stroke={signColors.red} strokeWidth={5} />
        {arrowPath && <Path d={arrowPath} fill={signColors.black} />}
      </Svg>
      <View style={[styles.limitLegend, dimension !== 'width' && styles.inlineLegend]}>
        <AppText
          allowFontScaling={false}
          style={[styles.limitValue, isLongValue && styles.longLimitValue]}
        >
          {value}
        </AppText>
        <AppText allowFontScaling={false} style={styles.limitUnit}>
          {t(`map.limits.${dimension}.unit`)}
        </AppText>
      </View>
    </View>
  );
}

export function BarrierSign(): ReactElement {
  return (
    <Svg width={30} height={20} viewBox="0 0 30 20">
      <Path d="M5 1h3v18H5ZM22 1h3v18h-3Z" fill={signColors.white} stroke={signColors.black} />
      <Rect
        x={1}
        y={4}
        width={28}
        height={9}
        rx={1.5}
        fill={signColors.white}
        stroke={signColors.black}
      />
      <Path
        d="M2 12.5l4-8h4.5l-4 8ZM10.8 12.5l4-8h4.5l-4 8ZM19.5 12.5l4-8H28l-4 8Z"
        fill={signColors.red}
      />
    </Svg>
  );
}

export function HumpSign(): ReactElement {
  return (
    <Svg width={34} height={30} viewBox="0 0 34 30">
      <Path
        d="M17 2.5 31.5 27.5h-29Z"
        fill={signColors.white}
        stroke={signColors.red}
        strokeWidth={3.5}
        strokeLinejoin="round"
      />
      <Path d="M9.5 23.5v-2h2.2c2.5-6 8.1-6 10.6 0h2.2v2Z" fill={signColors.black} />
    </Svg>
  );
}

export function HydrantSign(): ReactElement {
  return (
    <Svg width={24} height={26} viewBox="0 0 24 26">
      <Rect
        x={1}
        y={1}
        width={22}
        height={24}
        rx={4}
        fill={signColors.yellow}
        stroke={signColors.black}
        strokeWidth={1.5}
      />
      <Path d="M7.5 6v14M16.5 6v14M7.5 13h9" stroke={signColors.black} strokeWidth={3} />
    </Svg>
  );
}

export function ClosureSign(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.closure}>
      <AppText variant="overline" allowFontScaling={false} isCentred style={styles.closureText}>
        {t('map.markers.closure')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  limitLegend: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  inlineLegend: { flexDirection: 'row' },
  limitValue: { color: signColors.black, fontFamily: fonts.bold, fontSize: 16, lineHeight: 17 },
  longLimitValue: { fontSize: 13, fontVariant: ['proportional-nums'] },
  limitUnit: { color: signColors.black, fontFamily: fonts.bold, fontSize: 13, lineHeight: 13 },
  closure: {
    width: 68,
    paddingVertical: 3,
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: signColors.white,
    backgroundColor: signColors.red,
  },
  closureText: { fontFamily: fonts.bold, lineHeight: 14 },
});
