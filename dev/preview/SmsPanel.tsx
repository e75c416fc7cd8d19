import './smsPanel.css';

import { buildServerUrl, httpClient } from '@/services/httpClient';
import { formatPhone } from '@/utils/phones';
import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 1000;
const BANNER_DURATION_MS = 15_000;

type Sms = { phone: string; text: string };

async function fetchLatestSms(): Promise<Sms | null> {
  const response = await fetch(buildServerUrl('/dev/sms/latest')).catch(() => null);
  return response?.ok ? ((await response.json()) as Sms) : null;
}

function SmsMessage({ sms }: { sms: Sms }) {
  return (
    <div className="sms-message" role="status" aria-label="Latest SMS">
      <small>SMS to {formatPhone(sms.phone)}</small>
      {sms.text}
    </div>
  );
}

/** Polls, because the app runs in another frame. */
function SmsSidebar() {
  const [sms, setSms] = useState<Sms | null>(null);

  useEffect(() => {
    const timer = setInterval(() => fetchLatestSms().then(setSms), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <aside className="sms-sidebar">
      <h2>Test logins</h2>
      <p>
        Driver: <b>+7 999 000-00-01</b>
        <br />
        Owner: <b>+7 999 000-00-02</b>
        <br />
        Any other number creates an account.
      </p>
      <h2>Latest SMS</h2>
      {sms ? <SmsMessage sms={sms} /> : <p>Request a code and it appears here.</p>}
    </aside>
  );
}

/** Appears at the top, as a phone's notification does, after each request for a code. */
function SmsBanner() {
  const [sms, setSms] = useState<Sms | null>(null);

  useEffect(() => {
    const interceptorId = httpClient.interceptors.response.use((response) => {
      if (response.config.url?.endsWith('/code')) {
        void fetchLatestSms().then(setSms);
      } else if (response.config.url === '/auth/verify') {
        setSms(null);
      }
      return response;
    });
    return () => httpClient.interceptors.response.eject(interceptorId);
  }, []);

  useEffect(() => {
    const timer = setTimeout(() => setSms(null), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [sms]);

  return <div className="sms-banner">{sms && <SmsMessage sms={sms} />}</div>;
}

/** Shows what the fake SMS sender recorded. */
export function SmsPanel({ layout }: { layout: 'sidebar' | 'banner' }) {
  return layout === 'sidebar' ? <SmsSidebar /> : <SmsBanner />;
}
