import {
  compareWithShop,
  stageBackup,
  stageExternalBackup,
  type RestoreComparison,
  type StagedBackup,
} from '@pos/database';
import { getBackupPath, type DriveBackup } from '@pos/domain';
import { useEffect, useRef, useState } from 'react';
import { useAction } from '../../data';
import { useServices } from '../../services';
import { RestoreConfirmation } from './restore-confirmation';
import { StagingFailureSheet, StagingSheet, type DownloadProgress } from './staging-sheets';
import type { CurrentShop } from './use-current-shop';

type FlowState =
  | { phase: 'staging'; download: DownloadProgress | null }
  | { phase: 'failed'; error: unknown }
  | { phase: 'confirming'; backup: StagedBackup; comparison: RestoreComparison | null };

type StageArchive = (signal: AbortSignal) => Promise<StagedBackup>;

/** Verifies a chosen archive and asks for confirmation. The caller renders `sheet`. It needs no open database. */
export function useRestoreFlow(currentShop: CurrentShop | null) {
  const services = useServices();
  const [state, setState] = useState<FlowState | null>(null);
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function discardStagedFiles(discardedState: FlowState | null) {
    if (discardedState?.phase === 'confirming')
      services.fileStore.deletePath(discardedState.backup.directory).catch(console.warn);
  }

  async function inspectArchive(stageArchive: StageArchive, signal: AbortSignal): Promise<FlowState> {
    const backup = await stageArchive(signal);
    return {
      phase: 'confirming',
      backup,
      comparison: currentShop && (await compareWithShop(services, backup.databasePath)),
    };
  }

  async function openArchive(stageArchive: StageArchive, download: DownloadProgress | null = null) {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setState({ phase: 'staging', download });
    const result = await inspectArchive(stageArchive, signal).catch((error: unknown): FlowState => ({
      phase: 'failed',
      error,
    }));
    if (signal.aborted) discardStagedFiles(result);
    else setState(result);
  }

  function openDriveBackup({ id, byteCount }: DriveBackup) {
    function downloadArchive(signal: AbortSignal) {
      function showProgress(receivedByteCount: number) {
        if (!signal.aborted) setState({ phase: 'staging', download: { receivedByteCount, byteCount } });
      }
      return stageExternalBackup(services, {
        byteCount,
        saveTo: (path) => services.driveService.downloadBackup(id, path, { signal, onProgress: showProgress }),
      });
    }
    void openArchive(downloadArchive, { receivedByteCount: 0, byteCount });
  }

  const pickFile = useAction(() => services.fileExchange.pickFile(), {
    onSuccess(file) {
      if (file) void openArchive(() => stageExternalBackup(services, file));
    },
  });

  function closeSheet() {
    abortControllerRef.current?.abort();
    discardStagedFiles(state);
    setState(null);
  }

  return {
    openLocalBackup: (fileName: string) => void openArchive(() => stageBackup(services, getBackupPath(fileName))),
    openDriveBackup,
    pickFile,
    sheet: (
      <>
        {state?.phase === 'staging' && <StagingSheet download={state.download} onClose={closeSheet} />}
        {state?.phase === 'failed' && <StagingFailureSheet error={state.error} onClose={closeSheet} />}
        {state?.phase === 'confirming' && (
          <RestoreConfirmation
            backup={state.backup}
            comparison={state.comparison}
            currentShop={currentShop}
            onClose={closeSheet}
          />
        )}
      </>
    ),
  };
}
