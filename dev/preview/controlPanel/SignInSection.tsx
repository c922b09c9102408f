import { useEffect, useState, type ReactElement } from 'react';
import { z } from 'zod';
import { Icon } from '../../../src/shared/components/Icon';
import { CopyButton, Section } from './controls';

const WORK_LOGIN = 'crew@ambulance.example';
const ADMINISTRATOR_LOGIN = 'admin@ambulance.example';

const receivedCodeSchema = z.object({ code: z.string() });

export function SignInSection(): ReactElement {
  const code = useLatestCode();
  return (
    <Section title="Sign in">
      <p className="hint">Use any email address. Its code arrives here.</p>
      <div className="email-code" role="status" aria-label="Latest code">
        {code ? <CopyButton key={code} text={code} /> : 'No code yet'}
      </div>
      <div className="row">
        <span className="row-label">Work account</span>
        <CopyButton text={WORK_LOGIN} />
      </div>
      <div className="row">
        <a
          className="row-label"
          href={`${window.previewServices.config.apiUrl}/console`}
          target="_blank"
        >
          Console <Icon name="open-in-new" size={14} color="accent" />
        </a>
        <CopyButton text={ADMINISTRATOR_LOGIN} />
      </div>
    </Section>
  );
}

/** Reads the mail sink each time the app has asked for a code. */
function useLatestCode(): string | undefined {
  const [code, setCode] = useState<string>();
  useEffect(() => {
    const interceptors = window.previewServices.httpClient.interceptors.response;
    const interceptorId = interceptors.use(response => {
      if (response.config.url?.endsWith('/auth/email/request')) {
        void fetchLatestCode().then(setCode);
      }
      return response;
    });
    return () => interceptors.eject(interceptorId);
  }, []);
  return code;
}

async function fetchLatestCode(): Promise<string> {
  const response = await fetch(`${window.previewServices.config.apiUrl}/dev/mail/latest`);
  return receivedCodeSchema.parse(await response.json()).code;
}
