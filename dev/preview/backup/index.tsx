import { useStore } from 'zustand';
import type { Fakes } from '../../fakes';
import { createFakeDrive, FAKE_DRIVE_EMAIL } from '../../fakes/backup/fake-drive';
import { createFakeFileStore } from '../../fakes/files/fake-file-store';
import { openCacheStorage } from '../browser-files';
import { PanelCheckbox, PanelSection } from '../panel-controls';

/** Returns a fake Drive that survives a reload. */
export async function createBrowserBackupServices(fakes: Fakes) {
  const { files, storage } = await openCacheStorage('drive');
  return { driveService: createFakeDrive(fakes, createFakeFileStore(files, storage)) };
}

export function BackupPanel({ services: { driveService } }: { services: Pick<Fakes, 'driveService'> }) {
  const drive = useStore(driveService.state);
  return (
    <PanelSection title="Fake Google Drive">
      <small>Signs in as {FAKE_DRIVE_EMAIL}. Its backups survive Reinstall.</small>
      <PanelCheckbox
        label="Drive is full"
        isChecked={drive.isFull}
        onChange={(isFull) => driveService.state.setState({ isFull })}
      />
      <PanelCheckbox
        label="Slow transfers"
        isChecked={drive.isSlow}
        onChange={(isSlow) => driveService.state.setState({ isSlow })}
      />
    </PanelSection>
  );
}
