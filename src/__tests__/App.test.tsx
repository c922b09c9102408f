import { render, screen } from '@testing-library/react-native';
import { TestServices } from '../../dev/testing/testServices';
import { App } from '../App';
import { stopRuntime } from '../runtime';

afterEach(stopRuntime);

test('shows the tabs once the runtime has started', async () => {
  render(<App services={new TestServices()} />);

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
});
