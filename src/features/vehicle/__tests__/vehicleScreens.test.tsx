import { fireEvent, screen } from '@testing-library/react-native';
import { createVehicle } from '../../../../dev/testing/createVehicle';
import {
  enterText,
  getScreenName,
  pressButton,
  runAndSettle,
  TestApp,
} from '../../../../dev/testing/TestApp';
import { navigationRef } from '../../../navigation/routes';
import { getActiveVehicle, storeVehicle } from '../../../store/vehicleStore';

async function pressRadio(name: string) {
  await runAndSettle(() => fireEvent.press(screen.getByRole('radio', { name })));
}

describe('Vehicle Setup', () => {
  beforeEach(async () => {
    const app = new TestApp();
    await app.launch();
    await app.signIn();
  });

  test('saving activates the vehicle and opens Map', async () => {
    await enterText('Name', 'Medic 1');
    await enterText('Width in metres', '2,3');

    await pressButton('Save vehicle');

    expect(getActiveVehicle()).toMatchObject({ name: 'Medic 1', widthM: 2.3 });
    expect(getScreenName()).toBe('Map');
  });

  test('each invalid field shows its error', async () => {
    await enterText('Height in metres', '9');

    await pressButton('Save vehicle');

    expect(screen.getByText('Enter a name for this vehicle')).toBeOnTheScreen();
    expect(screen.getByText('Enter 1.5 to 4.5 m')).toBeOnTheScreen();
  });

  test('"No entry" is off by default', () => {
    expect(screen.getByRole('switch', { name: 'No entry' })).not.toBeChecked();
  });

  test('choosing a class applies its preset', async () => {
    await pressRadio('Fire appliance');

    expect(screen.getByLabelText('Weight in tonnes')).toHaveDisplayValue('16');
  });

  test('choosing a class keeps a dimension that the user typed', async () => {
    await enterText('Width in metres', '2.6');

    await pressRadio('Fire appliance');

    expect(screen.getByLabelText('Width in metres')).toHaveDisplayValue('2.6');
  });
});

describe('Vehicle Profiles', () => {
  beforeEach(async () => {
    await new TestApp().launchSignedIn();
    await runAndSettle(() => navigationRef.navigate('VehicleProfiles'));
  });

  async function addSecondVehicle() {
    await runAndSettle(() => storeVehicle(createVehicle({ id: 'pump-7', name: 'Pump 7' })));
  }

  async function renameWithoutSaving() {
    await pressButton('Edit Medic 1');
    await enterText('Name', 'Medic 2');
  }

  test('pressing a vehicle activates it', async () => {
    await addSecondVehicle();

    await pressRadio('Medic 1');

    expect(getActiveVehicle()?.name).toBe('Medic 1');
  });

  test('saving an edit returns to Map', async () => {
    await renameWithoutSaving();

    await pressButton('Save vehicle');

    expect(getActiveVehicle()?.name).toBe('Medic 2');
    expect(getScreenName()).toBe('Map');
  });

  test('Back leaves an unchanged form without a question', async () => {
    await pressButton('Edit Medic 1');

    await pressButton('Back');

    expect(getScreenName()).toBe('VehicleProfiles');
  });

  test('"Keep editing" keeps the typed changes', async () => {
    await renameWithoutSaving();
    await pressButton('Back');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Medic 2');
  });

  test('"Discard changes" leaves the vehicle as it was', async () => {
    await renameWithoutSaving();
    await pressButton('Back');

    await pressButton('Discard changes');

    expect(screen.getByRole('radio', { name: 'Medic 1' })).toBeOnTheScreen();
  });

  test('the only vehicle cannot be deleted', async () => {
    await pressButton('Edit Medic 1');

    await pressButton('Delete vehicle');

    expect(screen.getByText(/This is your only vehicle/)).toBeOnTheScreen();
  });

  test('deleting the active vehicle activates another', async () => {
    await addSecondVehicle();
    await pressButton('Edit Pump 7');

    await pressButton('Delete vehicle');
    await pressButton('Delete');

    expect(screen.getByRole('radio', { name: 'Medic 1' })).toBeChecked();
  });
});
