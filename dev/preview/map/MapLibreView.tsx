import type { ReactElement } from 'react';

export function MapLibreView(): ReactElement {
  return <div />;
}
