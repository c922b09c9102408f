import { useState, type ReactElement } from 'react';
import { BrandMark } from '../../src/shared/components/BrandMark';
import { colors } from '../../src/shared/constants/theme';
import { CONTROL_PANEL_ELEMENT_ID } from './controlPanel/ControlPanel';
import { SegmentedControl } from './controlPanel/controls';
import { PhoneFrame, type Orientation } from './PhoneFrame';

const ORIENTATIONS = { Portrait: 'portrait', Landscape: 'landscape' } as const;

/** The theme's colours as CSS custom properties, e.g. `--accent`. */
const COLOR_PROPERTIES = Object.fromEntries(
  Object.entries(colors).map(([name, color]) => [`--${name}`, color]),
);

/** The desktop page: the app in a phone frame, and the element that holds its control panel. */
export function Workbench(): ReactElement {
  const [orientation, setOrientation] = useState<Orientation>('portrait');
  return (
    <div className="workbench" style={COLOR_PROPERTIES}>
      <main>
        <PhoneFrame orientation={orientation} />
      </main>
      <aside aria-label="Control panel">
        <header>
          <BrandMark size={44} />
          <div className="brand">
            <h1>Clearway</h1>
            <p className="hint">Browser preview with a simulated vehicle</p>
          </div>
          <SegmentedControl label="Orientation" options={ORIENTATIONS} onChange={setOrientation} />
        </header>
        <div id={CONTROL_PANEL_ELEMENT_ID} />
      </aside>
    </div>
  );
}
