import type { Printer } from '@pos/database';
import { BAND_PADDING } from '@pos/formats';
import type { BluetoothServices } from '../../../services';
import { assertBluetoothReady } from './assert-bluetooth-ready';
import { connectPrinter, disconnectPrinter, type ByteWriter } from './connect-printer';
import { getFailureReason, PrinterError } from './printer-error';
import { enforceTimeout, waitForDuration } from './timing';

const CONNECT_TIMEOUT_MS = 15_000;
const WRITE_TIMEOUT_MS = 10_000;
const DISCONNECT_TIMEOUT_MS = 2000;
/** A printer accepts one phone at a time, so an idle connection is given up. */
const IDLE_TIMEOUT_MS = 10_000;
/** Together about 17 KB a second, which a low-cost printer can print without overflowing its buffer. */
const CHUNK_SIZE = 512;
const CHUNK_INTERVAL_MS = 30;

/** Holds the connection to the printer. A call must end before the next one starts. */
export class PrinterClient {
  private readonly services: BluetoothServices;
  private connection: { printer: Printer; writer: Promise<ByteWriter> } | null = null;
  private idleTimeout: ReturnType<typeof setTimeout> | undefined;
  private isLastJobIncomplete = false;

  constructor(services: BluetoothServices) {
    this.services = services;
  }

  /** Connects when necessary; empty `bytes` only test the connection. Throws a `PrinterError`. */
  async sendBytes(printer: Printer, bytes: Uint8Array): Promise<void> {
    await assertBluetoothReady(this.services.bluetoothRadio);
    clearTimeout(this.idleTimeout);
    try {
      await this.transmitBytes(printer, bytes);
    } catch (error) {
      // Nothing was sent, so a second attempt cannot print anything twice.
      if (getFailureReason(error) !== 'unreachable') throw error;
      await this.transmitBytes(printer, bytes);
    }
    this.idleTimeout = setTimeout(() => void this.disconnect(), IDLE_TIMEOUT_MS);
  }

  async disconnect(): Promise<void> {
    clearTimeout(this.idleTimeout);
    const printer = this.connection?.printer;
    this.connection = null;
    // The libraries reject when the connection is already closed.
    if (printer) await enforceTimeout(disconnectPrinter(this.services, printer), DISCONNECT_TIMEOUT_MS).catch(() => {});
  }

  private async getWriter(printer: Printer): Promise<ByteWriter> {
    if (this.connection?.printer.address !== printer.address) await this.disconnect();
    this.connection ??= { printer, writer: enforceTimeout(connectPrinter(this.services, printer), CONNECT_TIMEOUT_MS) };
    return this.connection.writer;
  }

  private async transmitBytes(printer: Printer, jobBytes: Uint8Array): Promise<void> {
    const bytes = this.isLastJobIncomplete ? new Uint8Array([...BAND_PADDING, ...jobBytes]) : jobBytes;
    let offset = 0;
    try {
      const writeBytes = await this.getWriter(printer);
      for (; offset < bytes.length; offset += CHUNK_SIZE) {
        this.isLastJobIncomplete = true;
        await enforceTimeout(writeBytes(bytes.subarray(offset, offset + CHUNK_SIZE)), WRITE_TIMEOUT_MS);
        await waitForDuration(CHUNK_INTERVAL_MS);
      }
      this.isLastJobIncomplete = false;
    } catch (error) {
      await this.disconnect();
      throw new PrinterError(getFailureReason(error, offset === 0 ? 'unreachable' : 'disconnected'), { cause: error });
    }
  }
}
