import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClock } from '../../src/features/map/hooks/useClock';
import { formatClockTime } from '../../src/i18n/units';
import { Icon } from '../../src/shared/components/Icon';

/** A 390 x 844 display inside the 12 px bezel of preview.css. */
const FRAME_SIZES = {
  portrait: { width: 414, height: 868 },
  landscape: { width: 868, height: 414 },
};

export type Orientation = keyof typeof FRAME_SIZES;

/** The app runs in an iframe, so its window keeps a phone's size however the frame is scaled. */
export function PhoneFrame({ orientation }: { orientation: Orientation }): ReactElement {
  const now = useClock();
  const frameSize = FRAME_SIZES[orientation];
  const [areaSize, setAreaSize] = useState(frameSize);
  const scale = Math.min(1, areaSize.width / frameSize.width, areaSize.height / frameSize.height);
  const parameters = new URLSearchParams(location.search);
  parameters.set('view', 'app');
  return (
    <View onLayout={event => setAreaSize(event.nativeEvent.layout)} style={styles.area}>
      <div
        className={`phone ${orientation}`}
        style={{ ...frameSize, transform: `scale(${scale})` }}
      >
        <div className="status-bar" aria-hidden>
          <span>{formatClockTime(now.getTime())}</span>
          <span className="camera" />
          <span>
            <Icon name="map-marker" size={15} />
            <Icon name="battery-80" size={15} />
          </span>
        </div>
        <iframe title="Clearway" src={`?${parameters}`} />
        <div className="home-bar" />
      </div>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', margin: 16 },
});
