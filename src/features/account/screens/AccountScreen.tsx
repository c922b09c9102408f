import type { ReactElement } from 'react';
import { Screen } from '../../../shared/components/Screen';

export function AccountScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
