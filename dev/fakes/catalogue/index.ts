import type { FakeDevice } from '../conditions';
import { createFakeBarcodeScanner } from './fake-barcode-scanner';
import { createFakeNotifier } from './fake-notifier';
import { createFakePermission } from './fake-permission';
import { createFakeImageEncoder, createFakePhotoPicker } from './fake-photos';

export function createFakeCatalogueServices({ conditions, fileStore }: FakeDevice) {
  const permission = createFakePermission(conditions);
  return {
    barcodeScanner: createFakeBarcodeScanner(permission),
    photoPicker: createFakePhotoPicker(permission),
    imageEncoder: createFakeImageEncoder(fileStore),
    notifier: createFakeNotifier(permission),
    /** Acts as a user who grants every permission there. */
    openAppSettings: async () => conditions.setState({ arePermissionsDenied: false }),
  };
}
