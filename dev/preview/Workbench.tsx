import type { ReactElement } from 'react';

/** The desktop page. The app runs in an iframe, so that its window has the size of a phone. */
export function Workbench(): ReactElement {
  const parameters = new URLSearchParams(location.search);
  parameters.set('view', 'app');
  return (
    <main className="workbench">
      <iframe className="phone" title="Clearway" src={`?${parameters}`} />
    </main>
  );
}
