import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import boldFontUrl from '../../assets/fonts/Barlow-Bold.ttf';
import mediumFontUrl from '../../assets/fonts/Barlow-Medium.ttf';
import semiBoldFontUrl from '../../assets/fonts/Barlow-SemiBold.ttf';
import { fonts } from '../../src/shared/constants/theme';

const FONT_URLS = {
  [fonts.medium]: mediumFontUrl,
  [fonts.semiBold]: semiBoldFontUrl,
  [fonts.bold]: boldFontUrl,
  MaterialDesignIcons: iconFontUrl,
};

/** Registers the fonts that the native projects link as assets. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.entries(FONT_URLS).map(async ([family, url]) => {
      // Each family is one weight. Claiming every weight stops the browser synthesising bold.
      const fontFace = new FontFace(family, `url("${url}")`, { weight: '100 900' });
      document.fonts.add(await fontFace.load());
    }),
  );
}
