import type { CloudServices } from '@pos/mobile/src/services';
import type { FakeDevice } from '../conditions';
import { createFakeAccountService } from './fake-account-service';
import { createFakeConnection } from './fake-connection';
import { createFakeLicenseService } from './fake-license-service';
import { createFakeReplicationService } from './fake-replication-service';
import { createFakeWebApi } from './fake-web-api';

export function createFakeCloudServices({ conditions, clock, secureStore }: Omit<FakeDevice, 'fileStore'>) {
  const connection = createFakeConnection(conditions, secureStore);
  return {
    accountService: createFakeAccountService(connection),
    licenseService: createFakeLicenseService(connection, clock),
    replicationService: createFakeReplicationService(connection, clock),
    webApiService: createFakeWebApi(connection),
    secureStore,
    networkMonitor: {
      subscribeToReconnect: (listener) =>
        conditions.subscribe((current, previous) => previous.isOffline && !current.isOffline && listener()),
    },
    deviceName: 'Development phone',
  } satisfies CloudServices;
}
