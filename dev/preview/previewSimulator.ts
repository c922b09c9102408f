import { z } from 'zod';
import { DriveSimulator } from '../simulation/DriveSimulator';
import { fetchSampleTrips } from '../simulation/sampleTrips';
import type { PreviewServices } from './PreviewServices';

// Session storage survives a reload, but a new tab on another map starts at that map's default.
const POSE_STORAGE_KEY = 'simulator/pose';
const SERVER_RETRY_DELAY_MS = 2000;

const poseSchema = z.object({ lat: z.number(), lon: z.number(), headingDeg: z.number() });

export function startPreviewSimulator(services: PreviewServices): DriveSimulator {
  const simulator = new DriveSimulator(services.location, services.compass);
  const savedPose = poseSchema.safeParse(
    JSON.parse(sessionStorage.getItem(POSE_STORAGE_KEY) ?? 'null'),
  );
  if (savedPose.success) {
    simulator.setPosition(savedPose.data);
  } else {
    void moveToDefaultStart(simulator, services.config.apiUrl);
  }
  simulator.changes.subscribe(({ pose }) =>
    sessionStorage.setItem(POSE_STORAGE_KEY, JSON.stringify(pose)),
  );
  simulator.start();
  return simulator;
}

/** Retries, because the preview can open while the server is still importing its map. */
async function moveToDefaultStart(simulator: DriveSimulator, apiUrl: string): Promise<void> {
  const sampleTrips = await fetchSampleTrips(apiUrl).catch(() => null);
  if (simulator.getState().pose) {
    return;
  }
  if (sampleTrips) {
    simulator.setPosition(sampleTrips.defaultStart);
  } else {
    setTimeout(() => void moveToDefaultStart(simulator, apiUrl), SERVER_RETRY_DELAY_MS);
  }
}

declare global {
  interface Window {
    /** Set in the window that runs the app. */
    simulator: DriveSimulator;
  }
}
