import '@expo/metro-runtime';
import './fontScale';
import './preview.css';

import { App } from '@/App';
import { setApiUrl } from '@/services/httpClient';
import { registerRootComponent } from 'expo';
import { useEffect, useState } from 'react';

import { SmsPanel } from './SmsPanel';
import { previewAdapters } from './adapters/previewAdapters';

const MAX_PHONE_WIDTH = 700;

/** The dev runner writes `preview.json`, so one build serves any API port. */
async function loadApiUrl(): Promise<void> {
  const response = await fetch('/preview.json');
  const { protocol, port } = (await response.json()) as { protocol: string; port: number };
  setApiUrl(`${protocol}://${window.location.hostname}:${port}`);
}

/** A wide window shows the app in a phone-sized frame, so that it measures a phone's screen. */
function Preview() {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void loadApiUrl().then(() => setIsReady(true));
  }, []);

  if (!isReady) {
    return null;
  }
  if (window.innerWidth > MAX_PHONE_WIDTH) {
    return (
      <div className="preview-desk">
        <iframe className="preview-phone" title="Dvorik" src={window.location.href} />
        <SmsPanel layout="sidebar" />
      </div>
    );
  }
  return (
    <>
      <App adapters={previewAdapters} />
      {window.parent === window && <SmsPanel layout="banner" />}
    </>
  );
}

registerRootComponent(Preview);
