import type { ReactElement } from 'react';
import { Screen } from '../../../shared/components/Screen';

export function MapScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
