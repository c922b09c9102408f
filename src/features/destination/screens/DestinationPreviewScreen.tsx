import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RootScreenProps } from '../../../navigation/routes';
import type { Place } from '../../../shared/types/place';
import { useMeasuredHeight } from '../../map/hooks/useMeasuredHeight';
import { PlaceSummary } from '../components/PlaceSummary';
import { PreviewActions } from '../components/PreviewActions';
import { PreviewMap } from '../components/PreviewMap';
import { PreviewPanel } from '../components/PreviewPanel';
import { RouteChoices } from '../components/RouteChoices';
import { RouteNoteList } from '../components/RouteNoteList';
import { PendingRoutes, RouteProblemMessage } from '../components/RouteStatus';
import { usePlaceDetails } from '../hooks/usePlaceDetails';
import { useRoutePlan } from '../hooks/useRoutePlan';
import { listRoutes, type RouteChoice } from '../utils/routeChoice';

export function DestinationPreviewScreen({
  route,
}: RootScreenProps<'DestinationPreview'>): ReactElement {
  const { place } = route.params;
  // An incoming link can replace the place while this screen is open.
  return <DestinationPreview key={place.id} destination={place} />;
}

function DestinationPreview({ destination }: { destination: Place }): ReactElement {
  const details = usePlaceDetails(destination);
  const planState = useRoutePlan(destination);
  const [choice, setChoice] = useState<RouteChoice>('exempt');
  const [panelHeight, measurePanel] = useMeasuredHeight();
  const { status } = planState;
  return (
    <View style={styles.screen}>
      <PreviewMap
        destination={destination}
        routes={status === 'ready' ? listRoutes(planState.plan, choice) : []}
        panelHeight={panelHeight}
      />
      <PreviewPanel
        title={destination.label}
        routes={
          <>
            {(status === 'locating' || status === 'loading') && <PendingRoutes status={status} />}
            {status === 'failed' && <RouteProblemMessage problem={planState.problem} />}
            {status === 'ready' && (
              <RouteChoices plan={planState.plan} choice={choice} onChoose={setChoice} />
            )}
          </>
        }
        footer={
          <>
            {status === 'ready' && <RouteNoteList plan={planState.plan} choice={choice} />}
            <PreviewActions {...details} planState={planState} choice={choice} />
          </>
        }
        onLayout={measurePanel}
      >
        <PlaceSummary {...details} />
      </PreviewPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
