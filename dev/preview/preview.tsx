import { App } from '@pos/mobile/src/app-root';
import { waitUntilDatabaseClosed } from '@pos/mobile/src/shell/database-provider';
import { useEffect, useState } from 'react';
import { flushSync } from 'react-dom';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { connectFakeWebApi } from '../fakes/cloud/connect-fake-web-api';
import type { BrowserServices } from './browser-services';
import { DevPanel } from './dev-panel';

const MIN_WIDTH_WITH_PANEL = 900;
const TEXT_STYLE = { font: '14px/1.4 system-ui, sans-serif', color: '#14161F' };

/** The browser lets one tab open the database, so a second tab waits until the first is closed. */
function useHasDatabaseLock(services: BrowserServices): boolean {
  const [hasLock, setHasLock] = useState(false);
  useEffect(() => {
    const { promise: released, resolve: releaseLock } = Promise.withResolvers<void>();
    void navigator.locks.request('database', async () => {
      // The app itself reports a database that does not open.
      await connectFakeWebApi(services).catch(console.warn);
      setHasLock(true);
      return released;
    });
    return releaseLock;
  }, [services]);
  return hasLock;
}

/** Shows the app at a phone's size, with the dev panel beside it when the window is wide enough. */
export function Preview({ services }: { services: BrowserServices }) {
  const hasPanel = useWindowDimensions().width >= MIN_WIDTH_WITH_PANEL;
  const [isRunning, setIsRunning] = useState(true);

  async function restartApp(task: () => Promise<void>) {
    flushSync(() => setIsRunning(false));
    try {
      await waitUntilDatabaseClosed();
      await task();
    } finally {
      history.replaceState(null, '', '/');
      setIsRunning(true);
    }
  }

  if (!useHasDatabaseLock(services))
    return (
      <p style={{ ...TEXT_STYLE, margin: 'auto' }}>Opening… If the preview is open in another tab, close that tab.</p>
    );
  return (
    <View style={styles.page}>
      <View testID="phone" style={hasPanel ? styles.phone : styles.fullWindow}>
        {isRunning && <App services={services} />}
      </View>
      <fieldset
        disabled={!isRunning}
        aria-label="Dev panel"
        style={{
          ...TEXT_STYLE,
          display: hasPanel ? 'grid' : 'none',
          gap: 12,
          width: 320,
          maxHeight: '96%',
          overflowY: 'auto',
          border: 0,
        }}
      >
        <DevPanel services={services} restartApp={(task) => void restartApp(task)} />
      </fieldset>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    backgroundColor: '#E3E1DA',
  },
  phone: {
    width: 380,
    height: '96%',
    maxHeight: 820,
    borderRadius: 24,
    overflow: 'hidden',
    backgroundColor: '#FFFFFF',
  },
  fullWindow: { flex: 1, alignSelf: 'stretch', overflow: 'hidden' },
});
