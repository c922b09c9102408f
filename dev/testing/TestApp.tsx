import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { signIn } from '../../src/features/auth/session';
import { navigationRef } from '../../src/navigation/routes';
import { stopRuntime } from '../../src/runtime';
import { verifyEmailCode } from '../../src/shared/api/generated';
import { hideToast } from '../../src/store/toastStore';
import { createVehicle } from './createVehicle';
import {
  EMAIL,
  EMAIL_CODE,
  ENTITLEMENTS,
  FakeAccountApi,
  type EntitlementFields,
} from './FakeAccountApi';
import { TestServices } from './testServices';

const SETTLE_TIME_MS = 50;

beforeEach(() => jest.useFakeTimers());

afterEach(async () => {
  await quitApp();
  jest.clearAllTimers();
});

/** The whole app on one phone, under fake timers. Its storage and server outlive a restart. */
export class TestApp extends TestServices {
  readonly accountApi = new FakeAccountApi(this.server);

  async launch(): Promise<void> {
    render(<App services={this} />);
    await advanceTime();
  }

  /** Launches the app and signs in to an account that has the vehicle "Medic 1". */
  async launchSignedIn(entitlement: EntitlementFields = ENTITLEMENTS.trial): Promise<void> {
    const account = this.accountApi.getAccount();
    const vehicle = createVehicle();
    account.vehicles.set(vehicle.id, vehicle);
    account.entitlement = entitlement;
    await this.launch();
    await this.signIn();
  }

  /** Ends the process, moves the phone's clock by `clockChangeMs`, and launches again. */
  async restart(clockChangeMs = 0): Promise<void> {
    await quitApp();
    jest.setSystemTime(Date.now() + clockChangeMs);
    await this.launch();
  }

  async signIn(email = EMAIL): Promise<void> {
    await runAndSettle(() =>
      signIn(device => verifyEmailCode({ body: { email, code: EMAIL_CODE, device } })),
    );
  }

  async setOnline(isOnline: boolean): Promise<void> {
    await runAndSettle(() => this.network.setOnline(isOnline));
  }

  async publishEntitlementChange(): Promise<void> {
    await runAndSettle(() => this.server.publishEvent({ type: 'entitlementChanged' }));
  }
}

export function getScreenName(): string | undefined {
  return navigationRef.getCurrentRoute()?.name;
}

export async function advanceTime(durationMs = SETTLE_TIME_MS): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action` and then the requests, timers and renders that it causes. */
export async function runAndSettle(action: () => unknown): Promise<void> {
  await act(async () => void (await action()));
  await advanceTime();
}

/** Presses the last button with this name, which is a dialog's if one is open. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = screen.getAllByRole('button', { name }).reduce((_, later) => later);
  await runAndSettle(() => fireEvent.press(button));
}

export async function enterText(label: string, text: string): Promise<void> {
  await runAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

async function quitApp(): Promise<void> {
  await cleanupAsync();
  await stopRuntime();
  hideToast();
}
