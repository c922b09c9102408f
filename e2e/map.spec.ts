import { fetchSampleTrips } from '../dev/simulation/sampleTrips';
import { getButton, getTab } from './support/app';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { saveVehicle, signInByEmail } from './support/signIn';

test(
  'check 12: with location refused, Map explains and offers Settings, and Search still works',
  { tag: '@acceptance' },
  async ({ app, email }) => {
    await app.evaluate(() => {
      window.previewServices.permissions.locationStatus = 'refused';
    });
    await signInByEmail(app, email);
    await saveVehicle(app);

    await expect(app.getByText('Clearway needs your location')).toBeVisible();
    await getButton(app, 'Open Settings').click();
    expect(await app.evaluate(() => window.previewServices.permissions.settingsOpenCount)).toBe(1);

    const { defaultStart } = await fetchSampleTrips(API_URL);
    await getTab(app, 'Search').click();
    await app.getByRole('searchbox').fill(defaultStart.roadName);
    await expect(app.getByRole('button', { name: defaultStart.roadName }).first()).toBeVisible();
  },
);

test('the banner names the road from the imported map', async ({ signedInApp: app }) => {
  const { defaultStart } = await fetchSampleTrips(API_URL);
  await expect(app.getByRole('region', { name: 'Current road' })).toContainText(
    defaultStart.roadName,
  );
});
