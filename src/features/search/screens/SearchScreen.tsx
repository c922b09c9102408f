import type { ReactElement } from 'react';
import { Screen } from '../../../shared/components/Screen';

export function SearchScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
