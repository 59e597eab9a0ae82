import { createStore } from 'zustand';
import { decodeEscPos } from './decode-esc-pos';

export const PRINTER_FAULTS = ['none', 'switchedOff', 'unresponsive', 'disconnectsWhilePrinting'] as const;

/** How much `disconnectsWhilePrinting` receives on each connection. */
const BYTE_COUNT_BEFORE_DISCONNECT = 600;

interface PrinterState {
  isBluetoothOff: boolean;
  fault: (typeof PRINTER_FAULTS)[number];
  isConnected: boolean;
  receivedChunks: Uint8Array[];
}

/** One receipt printer, which both fake transports reach. */
export function createFakePrinter() {
  const store = createStore<PrinterState>(() => ({
    isBluetoothOff: false,
    fault: 'none',
    isConnected: false,
    receivedChunks: [],
  }));
  let connectionByteCount = 0;

  return {
    ...store,
    async connect() {
      const { fault } = store.getState();
      if (fault === 'switchedOff') throw new Error('Connection failed');
      if (fault === 'unresponsive') await new Promise(() => {});
      connectionByteCount = 0;
      store.setState({ isConnected: true });
    },
    async receiveBytes(bytes: Uint8Array) {
      const { fault, isConnected, receivedChunks } = store.getState();
      if (!isConnected || fault === 'switchedOff') throw new Error('Not connected');
      if (fault === 'unresponsive') await new Promise(() => {});

      const byteLimit = fault === 'disconnectsWhilePrinting' ? BYTE_COUNT_BEFORE_DISCONNECT : Infinity;
      const chunk = bytes.slice(0, Math.max(0, byteLimit - connectionByteCount));
      connectionByteCount += chunk.length;
      store.setState({ receivedChunks: [...receivedChunks, chunk], isConnected: chunk.length === bytes.length });
      if (chunk.length < bytes.length) throw new Error('Broken pipe');
    },
    disconnect: async () => store.setState({ isConnected: false }),
    listPrintouts: () => decodeEscPos(Uint8Array.from(store.getState().receivedChunks.flatMap((chunk) => [...chunk]))),
  };
}

export type FakePrinter = ReturnType<typeof createFakePrinter>;
