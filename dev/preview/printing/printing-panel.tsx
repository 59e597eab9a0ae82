import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import type { Fakes } from '../../fakes';
import { drawPrintout } from '../../fakes/printing/draw-printout';
import { PRINTER_FAULTS, type FakePrinter } from '../../fakes/printing/fake-printer';
import { PanelCheckbox, PanelSection } from '../panel-controls';
import { canvasTextRasterizer } from './canvas-text-rasterizer';

const REDRAW_DELAY_MS = 150;

const FAULT_LABELS = {
  none: 'Printer works',
  switchedOff: 'Printer is switched off',
  unresponsive: 'Printer does not respond',
  disconnectsWhilePrinting: 'Printer disconnects while printing',
};

function LastPrintout({ printer }: { printer: FakePrinter }) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const chunkCount = useStore(printer, (state) => state.receivedChunks.length);

  useEffect(() => {
    async function redrawCanvas() {
      const { width, height, data } = await drawPrintout(printer.listPrintouts().at(-1) ?? [], canvasTextRasterizer);
      if (!canvasRef.current) return;
      const canvas = Object.assign(canvasRef.current, { width, height });
      canvas.getContext('2d')?.putImageData(new ImageData(data, width, height), 0, 0);
    }
    const timeout = setTimeout(() => void redrawCanvas(), REDRAW_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [printer, chunkCount]);

  if (chunkCount === 0) return <small>What the printer receives appears here.</small>;
  return <canvas ref={canvasRef} aria-label="Last printout" style={{ width: '100%', outline: '1px solid #E2E0DA' }} />;
}

export function PrintingPanel({
  services: { printer, messenger },
}: {
  services: Pick<Fakes, 'printer' | 'messenger'>;
}) {
  const { fault: currentFault, isBluetoothOff } = useStore(printer);
  const { hasWhatsApp, hasSms, openedMessages } = useStore(messenger);
  return (
    <>
      <PanelSection title="Receipt printer">
        <PanelCheckbox
          label="Bluetooth off"
          isChecked={isBluetoothOff}
          onChange={(isChecked) => printer.setState({ isBluetoothOff: isChecked })}
        />
        {PRINTER_FAULTS.map((fault) => (
          <label key={fault}>
            <input type="radio" checked={fault === currentFault} onChange={() => printer.setState({ fault })} />{' '}
            {FAULT_LABELS[fault]}
          </label>
        ))}
        <LastPrintout printer={printer} />
      </PanelSection>
      <PanelSection title="Messages">
        <PanelCheckbox
          label="WhatsApp is installed"
          isChecked={hasWhatsApp}
          onChange={(isChecked) => messenger.setState({ hasWhatsApp: isChecked })}
        />
        <PanelCheckbox
          label="Phone can send SMS"
          isChecked={hasSms}
          onChange={(isChecked) => messenger.setState({ hasSms: isChecked })}
        />
        {openedMessages.map(({ channel, phone, text, fileName }, index) => (
          <small key={index} style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>
            <b>
              {channel} to +{phone} {fileName}
            </b>
            {`\n${text}`}
          </small>
        ))}
      </PanelSection>
    </>
  );
}
