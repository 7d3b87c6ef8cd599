import { i18n } from '@vanclerk/core';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { AppRoot } from './src/app/AppRoot';
import { CrashNotice } from './src/app/CrashNotice';
import { DeviceProviders } from './src/app/providers/DeviceProviders';
import type { Device } from './src/services/device';

export function App({ device }: { device: Device }) {
  return (
    <I18nextProvider i18n={i18n}>
      <ErrorBoundary FallbackComponent={CrashNotice}>
        <DeviceProviders device={device}>
          <AppRoot />
        </DeviceProviders>
      </ErrorBoundary>
    </I18nextProvider>
  );
}
