import { expect, type Locator, type Page } from '@playwright/test';
import type { SimulatorSettings } from '../../dev/simulation/DriveSimulator';
import { fetchSampleTrips, type SampleTrip } from '../../dev/simulation/sampleTrips';
import type { Route } from '../../src/shared/api/generated';
import { zRouteResponse } from '../../src/shared/api/generated/zod.gen';
import { getButton, getTab } from './app';
import { API_URL } from './environment';

const FAST_DRIVE = { speedMps: 20, timeScale: 6 };
const ARRIVAL_TIMEOUT_MS = 80_000;

export async function getSampleTrip(tripId: string): Promise<SampleTrip> {
  const { trips } = await fetchSampleTrips(API_URL);
  const trip = trips.find(({ id }) => id === tripId);
  if (!trip) {
    throw new Error(`The sample town has no trip with id=${tripId}`);
  }
  return trip;
}

export async function configureSimulator(
  page: Page,
  settings: Partial<SimulatorSettings>,
): Promise<void> {
  await page.evaluate(changes => window.simulator.configure(changes), settings);
}

/** Resolves to the route with exemptions in the server's next answer. */
export async function waitForRoute(page: Page): Promise<Route> {
  const response = await page.waitForResponse(`${API_URL}/routes`);
  return zRouteResponse.parse(await response.json()).exempt;
}

/** Parks at the trip's start, searches for its destination and returns the first result. */
export async function searchSampleTrip(page: Page, tripId: string): Promise<Locator> {
  const { start, searchText } = await getSampleTrip(tripId);
  await page.evaluate(position => window.simulator.setPosition(position), start);
  await getTab(page, 'Search').click();
  await page.getByRole('searchbox').fill(searchText);
  return page.getByRole('button', { name: searchText }).first();
}

/** Opens the trip's Destination Preview, and resolves to the server's route. */
export async function previewSampleTrip(page: Page, tripId: string): Promise<Route> {
  const searchResult = await searchSampleTrip(page, tripId);
  const route = waitForRoute(page);
  await searchResult.click();
  return route;
}

export async function startSampleTrip(page: Page, tripId: string): Promise<Route> {
  const route = await previewSampleTrip(page, tripId);
  await getButton(page, 'Start').click();
  await getManeuverCard(page).waitFor();
  return route;
}

/** Speeds up the simulated drive that is under way, and waits for its end. */
export async function driveToArrival(page: Page): Promise<void> {
  await configureSimulator(page, FAST_DRIVE);
  await expect(getManeuverCard(page)).toContainText('Arrived', { timeout: ARRIVAL_TIMEOUT_MS });
}

export function getManeuverCard(page: Page): Locator {
  return page.getByRole('region', { name: 'Next turn' });
}

export function listUtterances(page: Page): Promise<string[]> {
  return page.evaluate(() => window.previewServices.speech.utterances);
}
