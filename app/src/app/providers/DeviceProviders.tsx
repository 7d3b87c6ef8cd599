import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createHttp, Session, SessionContext } from '../../services/api';
import { DeviceContext, type Device } from '../../services/device';
import { restoreLanguage } from '../../services/language';
import { OverlayProvider } from '../../shared/components';
import { colors } from '../../theme';

const sessionOn = (device: Device) =>
  new Session(
    device,
    createHttp({
      serverUrl: device.serverUrl,
      fetch: (url, init) => fetch(url, init),
      onContact: isReachable => onlineManager.setOnline(isReachable),
    }),
  );

/** What every screen has, whether or not anyone is signed in. */
export function DeviceProviders({ device, children }: { device: Device; children: ReactNode }) {
  const [session] = useState(() => sessionOn(device));

  useEffect(() => {
    const started = restoreLanguage(device).then(() => session.start());
    return () => void started.then(stop => stop());
  }, [device, session]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar barStyle="dark-content" />
        <DeviceContext value={device}>
          <SessionContext value={session}>
            <OverlayProvider>{children}</OverlayProvider>
          </SessionContext>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
