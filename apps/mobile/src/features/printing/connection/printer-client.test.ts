import { BAND_PADDING } from '@pos/formats';
import { createConditionsStore } from '../../../../../../dev/fakes/conditions';
import { createFakePrintingServices } from '../../../../../../dev/fakes/printing';
import { BLE_PRINTER, BLE_WATCH, CLASSIC_PRINTER } from '../../../../../../dev/fakes/printing/fake-bluetooth';
import { PrinterClient } from './printer-client';

const BYTES = Uint8Array.from({ length: 2000 }, (_, index) => index);

let fakes;
let client;
beforeEach(() => {
  jest.useFakeTimers();
  fakes = createFakePrintingServices({ conditions: createConditionsStore() });
  client = new PrinterClient(fakes);
});
afterEach(() => jest.useRealTimers());

/** Returns 'sent' or the reason of the failure. */
async function sendBytes(printer = CLASSIC_PRINTER, durationMs = 1000) {
  const outcome = client.sendBytes(printer, BYTES).then(
    () => 'sent',
    (error) => error.reason,
  );
  await jest.advanceTimersByTimeAsync(durationMs);
  return outcome;
}

const getReceivedBytes = () => fakes.printer.getState().receivedChunks.flatMap((chunk) => [...chunk]);

test.each([CLASSIC_PRINTER, BLE_PRINTER])('a $transport printer receives every byte in order', async (printer) => {
  await sendBytes(printer);
  expect(getReceivedBytes()).toEqual([...BYTES]);
});

test('a BLE printer that refuses a larger packet size still prints', async () => {
  jest.spyOn(fakes.bleTransport, 'negotiatePacketSize').mockRejectedValue('Error requesting MTU status = 4');
  expect(await sendBytes(BLE_PRINTER)).toBe('sent');
});

test('a BLE device without a data characteristic is not a printer', async () => {
  expect(await sendBytes(BLE_WATCH)).toBe('notAPrinter');
});

test('a printer that is switched off is unreachable', async () => {
  fakes.printer.setState({ fault: 'switchedOff' });
  expect(await sendBytes()).toBe('unreachable');
});

test('a connection that never opens times out', async () => {
  fakes.printer.setState({ fault: 'unresponsive' });
  expect(await sendBytes(BLE_PRINTER, 15_000)).toBe('timeout');
});

test('a write that never ends times out', async () => {
  await sendBytes();
  fakes.printer.setState({ fault: 'unresponsive' });
  expect(await sendBytes(CLASSIC_PRINTER, 10_000)).toBe('timeout');
});

test('a connection that was lost between two jobs is opened again', async () => {
  await sendBytes();
  fakes.printer.setState({ isConnected: false });
  expect(await sendBytes()).toBe('sent');
});

test('a job that broke off is not repeated by itself', async () => {
  fakes.printer.setState({ fault: 'disconnectsWhilePrinting' });
  await sendBytes();
  expect(getReceivedBytes()).toEqual([...BYTES.slice(0, 600)]);
});

test('the job after an interrupted one starts with padding', async () => {
  fakes.printer.setState({ fault: 'disconnectsWhilePrinting' });
  await sendBytes();
  fakes.printer.setState({ fault: 'none', receivedChunks: [] });
  await sendBytes();
  expect(getReceivedBytes()).toEqual([...BAND_PADDING, ...BYTES]);
});

test('an idle connection is closed', async () => {
  await sendBytes(CLASSIC_PRINTER, 11_000);
  expect(fakes.printer.getState().isConnected).toBe(false);
});

test('a radio that is still starting is awaited', async () => {
  jest.spyOn(fakes.bluetoothRadio, 'getState').mockResolvedValueOnce('unknown');
  expect(await sendBytes()).toBe('sent');
});
