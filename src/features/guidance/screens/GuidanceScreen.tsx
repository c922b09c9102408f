import type { ReactElement } from 'react';
import { Screen } from '../../../shared/components/Screen';

export function GuidanceScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
