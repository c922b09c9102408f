import type { ReactElement } from 'react';
import { Screen } from '../../../shared/components/Screen';

export function AddRegionScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
