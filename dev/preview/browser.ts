import { showToast } from '@/components/ui/toast';

import type { PrintJob, SystemRequest } from '../fakes/core_fakes';
import type { FakeServices } from '../fakes/services';

function openPrintJob({ html }: PrintJob): void {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' })));
}

function performSystemRequest(request: SystemRequest): void {
  switch (request.type) {
    case 'shareText':
      void navigator.clipboard.writeText(request.text).then(() => showToast('Copied'));
      break;
    case 'openUrl':
      window.open(request.url, '_blank', 'noopener');
      break;
    case 'openSettings':
      showToast('A phone opens its settings here.');
      break;
  }
}

/** Makes the stand-ins follow the browser's state, and show their output to a person. */
export function connectToBrowser(services: FakeServices): void {
  const { network, appState, backButton, links, printer, system, serverUrl } = services;

  network.setOnline(navigator.onLine);
  window.addEventListener('online', () => network.setOnline(true));
  window.addEventListener('offline', () => network.setOnline(false));
  document.addEventListener('visibilitychange', () => appState.setForeground(!document.hidden));
  window.addEventListener('keydown', ({ key }) => key === 'Escape' && backButton.press(), true);

  // A path such as /c/<id> acts as the link that launched the app.
  links.initialUrl = serverUrl + location.pathname;
  history.replaceState(null, '', '/');

  // An automated browser reads the recorded output instead.
  if (navigator.webdriver) return;
  printer.subscribe(openPrintJob);
  system.subscribe(performSystemRequest);
}
