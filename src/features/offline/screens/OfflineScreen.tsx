import type { ReactElement } from 'react';
import { Screen } from '../../../shared/components/Screen';

export function OfflineScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
