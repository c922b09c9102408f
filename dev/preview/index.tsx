import { registerRootComponent } from 'expo';
import { App } from '../../src/App';
import { mountControlPanel } from './controlPanel/ControlPanel';
import { loadFonts } from './fonts';
import './preview.css';
import { PreviewServices } from './PreviewServices';
import { startPreviewSimulator } from './previewSimulator';
import { previewStores } from './previewStores';
import { Workbench } from './Workbench';

const MIN_WORKBENCH_WIDTH_PX = 760;

async function startPreview(): Promise<void> {
  const isAppView = new URLSearchParams(location.search).get('view') === 'app';
  if (isAppView || window.innerWidth < MIN_WORKBENCH_WIDTH_PX) {
    window.previewServices = new PreviewServices();
    window.previewStores = previewStores;
    window.simulator = startPreviewSimulator(window.previewServices);
    await window.previewServices.files.replayWrites();
    registerRootComponent(() => <App services={window.previewServices} />);
    mountControlPanel();
  } else {
    registerRootComponent(Workbench);
  }
}

void loadFonts().then(startPreview);
