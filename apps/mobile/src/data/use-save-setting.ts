import { saveSetting, type Setting } from '@pos/database';
import { useSnackbar } from '../ui';
import { useConnection } from './connection';
import { STORED_SETTINGS_QUERY_KEY } from './shop-state';

/** Screens get the value before it is written, so that the next tap already acts on it. */
export function useSaveSetting<Value>(setting: Setting<Value>): (value: Value) => void {
  const { deviceContext, queryClient } = useConnection();
  const { showError } = useSnackbar();
  return (value) => {
    queryClient.setQueryData<Record<string, string>>(STORED_SETTINGS_QUERY_KEY, (storedSettings) => ({
      ...storedSettings,
      [setting.key]: JSON.stringify(value),
    }));
    saveSetting(deviceContext.database, setting, value).catch((error: Error) => {
      showError(error);
      return queryClient.invalidateQueries({ queryKey: STORED_SETTINGS_QUERY_KEY });
    });
  };
}
