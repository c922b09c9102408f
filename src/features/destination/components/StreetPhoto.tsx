import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isConnectionError } from '../../../shared/api/errors';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { Spinner } from '../../../shared/components/Spinner';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, radii, shadows, spacing } from '../../../shared/constants/theme';
import type { Place } from '../../../shared/types/place';
import { useNetworkStore, watchReconnection } from '../../../store/networkStore';
import { SMALL_PHOTO_SIZE, useHudPhotoSize } from '../hooks/useHudPhotoSize';
import { createStreetPhotoQuery, formatCaptureDate } from '../streetPhotos';
import { StreetPhotoSheet } from './StreetPhotoSheet';

const PLACEHOLDERS = {
  missing: { icon: 'image-off-outline', textKey: 'destination.photo.missing' },
  offline: { icon: 'cloud-off-outline', textKey: 'common.needsConnection' },
  failed: { icon: 'image-broken-variant', textKey: 'destination.photo.unavailable' },
} as const;

interface StreetPhotoProps {
  destination: Place;
  /** `panel` sits in Destination Preview. `hud` lies over the map and shows a prefetched photo. */
  variant: 'panel' | 'hud';
}

/** The destination's street photo, which a tap enlarges, or the reason why there is none. */
export function StreetPhoto({ destination, variant }: StreetPhotoProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useNetworkStore(state => state.isOnline);
  const { data: photo, error } = useQuery({
    ...createStreetPhotoQuery(destination),
    enabled: isOnline,
  });
  const [failedUrl, setFailedUrl] = useState<string>();
  const hudSize = useHudPhotoSize();
  const [isEnlarged, setIsEnlarged] = useState(false);

  useEffect(() => watchReconnection(() => setFailedUrl(undefined)), []);

  const isOffline = !isOnline || isConnectionError(error);
  if (!photo || photo.url === failedUrl || (isOffline && variant === 'panel')) {
    const isLoading = photo === undefined && !error && !isOffline;
    const onlineReason = photo === null ? 'missing' : 'failed';
    return (
      <View
        role="group"
        aria-label={t('destination.photo.label')}
        style={[styles.tile, styles.placeholder, variant === 'hud' && styles.overMap]}
      >
        {isLoading ? <Spinner /> : <Placeholder reason={isOffline ? 'offline' : onlineReason} />}
      </View>
    );
  }
  return (
    <>
      <Touchable
        aria-label={t('destination.photo.enlarge')}
        onPress={() => setIsEnlarged(true)}
        style={[styles.tile, variant === 'hud' && [styles.overMap, hudSize]]}
      >
        <Image
          source={{ uri: photo.url }}
          accessibilityLabel={t('destination.photo.description', {
            destination: destination.label,
          })}
          onError={() => setFailedUrl(photo.url)}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.caption}>
          <AppText variant="caption" numberOfLines={1} allowFontScaling={false}>
            {photo.capturedOn
              ? formatCaptureDate(photo.capturedOn)
              : t('destination.photo.undated')}
          </AppText>
        </View>
      </Touchable>
      {isEnlarged && (
        <StreetPhotoSheet
          photo={photo}
          destination={destination}
          onClose={() => setIsEnlarged(false)}
        />
      )}
    </>
  );
}

function Placeholder({ reason }: { reason: keyof typeof PLACEHOLDERS }): ReactElement {
  const { t } = useTranslation();
  const { icon, textKey } = PLACEHOLDERS[reason];
  return (
    <>
      <Icon name={icon} size={24} color="secondary" />
      <AppText variant="caption" color="secondary" isCentred>
        {t(textKey)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SMALL_PHOTO_SIZE.width,
    minHeight: SMALL_PHOTO_SIZE.height,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  overMap: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.hud,
    boxShadow: shadows.overMap,
  },
  placeholder: { alignItems: 'center', justifyContent: 'center', gap: 2, padding: spacing.xs },
  caption: { alignItems: 'center', paddingVertical: 1, backgroundColor: colors.hud },
});
