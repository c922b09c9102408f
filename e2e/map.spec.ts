import { getButton, getTab } from './support/app';
import { expect, test } from './support/fixtures';
import { saveVehicle, signInByEmail } from './support/signIn';
import { getSampleTrip } from './support/trips';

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

    const { searchText } = await getSampleTrip('busGate');
    await getTab(app, 'Search').click();
    await app.getByRole('searchbox').fill(searchText);
    await expect(app.getByRole('button', { name: searchText }).first()).toBeVisible();
  },
);

test('the banner names the road from the imported map', async ({ signedInApp: app }) => {
  const { start } = await getSampleTrip('longStraight');
  await app.evaluate(position => window.simulator.setPosition(position), start);

  const banner = app.getByRole('region', { name: 'Current road' });
  await expect(banner.getByRole('heading')).toHaveText(String(start.roadName));
});
