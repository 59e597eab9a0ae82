import { useState } from 'react';
import { useStore } from 'zustand';
import type { Fakes } from '../../fakes';
import { SAMPLE_BARCODE } from '../../sample-shop/sample-data';
import { PanelSection } from '../panel-controls';

export function CataloguePanel({ services }: { services: Pick<Fakes, 'barcodeScanner' | 'notifier'> }) {
  const { barcodeScanner, notifier } = services;
  const camera = useStore(barcodeScanner.openCamera);
  const notifications = useStore(notifier.scheduledNotifications);
  const [code, setCode] = useState(SAMPLE_BARCODE);
  return (
    <>
      <PanelSection title="Barcode camera">
        <input aria-label="Code to show" value={code} onChange={(event) => setCode(event.target.value)} />
        <button disabled={!camera || code === ''} onClick={() => barcodeScanner.showCode(code)}>
          Show to the camera
        </button>
        <button disabled={!camera} onClick={camera?.onError}>
          Fail the camera
        </button>
        {!camera && <small>Open a scanner in the app first.</small>}
      </PanelSection>
      <PanelSection title="Daily notifications">
        {notifications.map(({ id, hour, title, body }) => (
          <button key={id} onClick={() => notifier.tapNotification(id)}>
            {hour}:00 · {title} · {body}
          </button>
        ))}
        {notifications.length === 0 && <small>None is scheduled.</small>}
      </PanelSection>
    </>
  );
}
