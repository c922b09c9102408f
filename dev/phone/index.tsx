/** The app on a phone, with FakeBilling and a simulated drive instead of the store and GPS. */
import { registerRootComponent } from 'expo';
import { App } from '../../src/App';
import { createDeviceServices } from '../../src/device/deviceServices';
import { FakeBilling } from '../FakeBilling';
import { DriveSimulator } from '../simulation/DriveSimulator';
import { fetchSampleTrips } from '../simulation/sampleTrips';
import { FakeCompass, FakeLocation } from '../standIns/positioning';

const services = {
  ...createDeviceServices(),
  billing: new FakeBilling(),
  location: new FakeLocation(),
  compass: new FakeCompass(),
};

const simulator = new DriveSimulator(services.location, services.compass);
simulator.start();
fetchSampleTrips(services.config.apiUrl)
  .then(({ defaultStart }) => simulator.setPosition(defaultStart))
  .catch(console.error);

registerRootComponent(() => <App services={services} />);
