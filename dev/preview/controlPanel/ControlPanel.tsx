import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import './controlPanel.css';
import { DrivingSection } from './DrivingSection';
import { OutputSections } from './OutputSections';
import { PhoneSection } from './PhoneSection';
import { SampleTripSection } from './SampleTripSection';
import { SignInSection } from './SignInSection';

export const CONTROL_PANEL_ELEMENT_ID = 'control-panel';

/**
 * Renders the panel into the Workbench, if the app is framed by one. The panel runs in the app's
 * window, so that it imports the same stores and stand-ins as the app.
 */
export function mountControlPanel(): void {
  const container = window.frameElement?.ownerDocument.getElementById(CONTROL_PANEL_ELEMENT_ID);
  if (container) {
    createRoot(container).render(
      <QueryClientProvider client={new QueryClient()}>
        <ControlPanel />
      </QueryClientProvider>,
    );
  }
}

/** Each simulated second re-renders it, which also picks up what the stand-ins have recorded. */
function ControlPanel(): ReactElement {
  const [simulatorState, setSimulatorState] = useState(() => window.simulator.getState());
  useEffect(() => window.simulator.changes.subscribe(setSimulatorState), []);
  return (
    <>
      <div className="column">
        <SignInSection />
        <SampleTripSection />
      </div>
      <div className="column">
        <DrivingSection {...simulatorState} />
        <PhoneSection />
        <OutputSections />
      </div>
    </>
  );
}
