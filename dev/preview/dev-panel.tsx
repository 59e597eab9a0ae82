import { useStore } from 'zustand';
import { connectFakeWebApi } from '../fakes/cloud/connect-fake-web-api';
import {
  createSampleShop,
  SAMPLE_OWNER_PIN,
  SAMPLE_RECOVERY_CODE,
  SAMPLE_STAFF_PIN,
} from '../sample-shop/create-sample-shop';
import type { BrowserServices } from './browser-services';
import { CataloguePanel } from './catalogue';
import { PrintingPanel } from './printing';
import { CloudPanel } from './cloud';
import { BackupPanel } from './backup';
import { BiometricsPanel } from './biometrics';
import { PanelCheckbox, PanelSection } from './panel-controls';

interface DevPanelProps {
  services: BrowserServices;
  /** Closes the app, runs `task`, and starts the app again. */
  restartApp: (task: () => Promise<void>) => void;
}

export function DevPanel({ services, restartApp }: DevPanelProps) {
  const conditions = useStore(services.conditions);
  const { dayCount } = useStore(services.clockOffset);

  async function eraseAppData() {
    await services.fileStore.deleteAllFiles();
    services.secureStore.deleteAllSecrets();
    await connectFakeWebApi(services);
  }

  async function loadSampleShop() {
    await eraseAppData();
    await createSampleShop(services);
  }

  return (
    <>
      <PanelSection title="Data">
        <button onClick={() => restartApp(loadSampleShop)}>Load sample shop</button>
        <small>
          Replaces the preview’s data. The owner’s PIN is {SAMPLE_OWNER_PIN}, and the staff’s {SAMPLE_STAFF_PIN}. The
          recovery code is {SAMPLE_RECOVERY_CODE}.
        </small>
        <button onClick={() => restartApp(eraseAppData)}>Reinstall</button>
      </PanelSection>
      <PanelSection title="Phone">
        <PanelCheckbox
          label="Airplane mode"
          isChecked={conditions.isOffline}
          onChange={(isOffline) => services.conditions.setState({ isOffline })}
        />
        <PanelCheckbox
          label="Deny permissions"
          isChecked={conditions.arePermissionsDenied}
          onChange={(arePermissionsDenied) => services.conditions.setState({ arePermissionsDenied })}
        />
        <label>
          Clock offset in days{' '}
          <input
            type="number"
            defaultValue={dayCount}
            style={{ width: 64 }}
            onChange={(event) => services.clockOffset.setState({ dayCount: Number(event.target.value) })}
          />
        </label>
      </PanelSection>
      <CataloguePanel services={services} />
      <PrintingPanel services={services} />
      <CloudPanel services={services} />
      <BackupPanel services={services} />
      <BiometricsPanel services={services} />
    </>
  );
}
