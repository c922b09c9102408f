import type { ReactElement } from 'react';
import { Section } from './controls';

const SHOWN_UTTERANCE_COUNT = 3;

/** What the app has handed to the speech and share stand-ins. */
export function OutputSections(): ReactElement {
  const { speech, share } = window.previewServices;
  const utterances = speech.utterances.slice(-SHOWN_UTTERANCE_COUNT).reverse();
  const sharedText = share.sharedTexts.at(-1);
  return (
    <>
      <Section title="Spoken prompts">
        {utterances.length === 0 ? (
          <p className="hint">Start a trip to hear and read them.</p>
        ) : (
          <ol className="utterances">
            {utterances.map((utterance, index) => (
              <li key={index}>{utterance}</li>
            ))}
          </ol>
        )}
      </Section>
      <Section title="Shared text">
        <p className={sharedText ? 'shared-text' : 'hint'}>{sharedText ?? 'Nothing shared yet.'}</p>
      </Section>
    </>
  );
}
