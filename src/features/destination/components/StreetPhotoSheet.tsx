import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { StreetImage } from '../../../shared/api/generated';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { ModalSheet } from '../../../shared/components/ModalSheet';
import { colors, radii } from '../../../shared/constants/theme';
import type { Place } from '../../../shared/types/place';
import { formatCaptureDate } from '../streetPhotos';

const MAX_WINDOW_HEIGHT_FRACTION = 0.6;

interface StreetPhotoSheetProps {
  photo: StreetImage;
  destination: Place;
  onClose: () => void;
}

export function StreetPhotoSheet({
  photo,
  destination,
  onClose,
}: StreetPhotoSheetProps): ReactElement {
  const { t } = useTranslation();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION;
  return (
    <ModalSheet title={destination.label} onClose={onClose}>
      <Image
        source={{ uri: photo.url }}
        accessibilityLabel={t('destination.photo.description', { destination: destination.label })}
        contentFit="contain"
        style={[styles.photo, { aspectRatio: photo.widthPx / photo.heightPx, maxHeight }]}
      />
      <AppText color="secondary">
        {photo.capturedOn
          ? t('destination.photo.takenOn', { date: formatCaptureDate(photo.capturedOn) })
          : t('destination.photo.undated')}
      </AppText>
      <Button variant="secondary" label={t('destination.done')} onPress={onClose} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', borderRadius: radii.card, backgroundColor: colors.surface },
});
