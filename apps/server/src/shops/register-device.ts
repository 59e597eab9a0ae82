import { SERIES_LETTERS, type DeviceRegistration } from '@pos/domain';
import type { Session } from '../accounts/sessions.ts';
import type { Database } from '../database/tables.ts';
import { RequestError } from '../errors.ts';

/** Binds a new shop to the session's account, and returns the device's series letter. No letter is issued twice. */
export function registerDevice(
  database: Database,
  session: Session,
  shopId: string,
  registration: DeviceRegistration,
): Promise<string> {
  return database.transaction().execute(async (transaction) => {
    const createdShop = await transaction
      .insertInto('shops')
      .values({ id: shopId, account_id: session.account_id, series_letters: [] })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    const shop = await transaction
      .selectFrom('shops')
      .select('series_letters')
      .where('id', '=', shopId)
      .where('account_id', '=', session.account_id)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!shop) throw new RequestError('shopNotFound');

    const knownDevice = await transaction
      .updateTable('devices')
      .set({ name: session.device_name })
      .where('shop_id', '=', shopId)
      .where('id', '=', session.device_id)
      .returning('series_letter')
      .executeTakeFirst();
    if (knownDevice) return knownDevice.series_letter;

    // A restored phone can hold documents of a series that the server did not issue.
    const usedLetters = new Set([...shop.series_letters, ...registration.usedSeriesLetters]);
    const seriesLetter = createdShop
      ? registration.seriesLetter
      : SERIES_LETTERS.find((letter) => !usedLetters.has(letter));
    if (seriesLetter === undefined) throw new RequestError('seriesExhausted');
    await transaction
      .updateTable('shops')
      .set({ series_letters: [...usedLetters.add(seriesLetter)] })
      .where('id', '=', shopId)
      .execute();
    await transaction
      .insertInto('devices')
      .values({ shop_id: shopId, id: session.device_id, name: session.device_name, series_letter: seriesLetter })
      .execute();
    return seriesLetter;
  });
}
