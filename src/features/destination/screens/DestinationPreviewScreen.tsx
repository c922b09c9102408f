import type { ReactElement } from 'react';
import { Screen } from '../../../shared/components/Screen';

export function DestinationPreviewScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
