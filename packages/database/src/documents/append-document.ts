import { affectsBalance, assertMonthOpen, DomainError, type BusinessDocument } from '@pos/domain';
import type { Command, RecordFields } from '../commands/index.ts';
import { getNextDocumentNumber } from './next-number.ts';

const OPTIONAL_FIELDS = {
  dueDate: null,
  billDiscount: null,
  payments: [],
  carriedPaymentPaise: 0,
  cashTenderedPaise: null,
  previousBalancePaise: null,
  citedDocument: null,
  returnReason: null,
  sourceDocumentId: null,
  replacesDocumentId: null,
  supplierBill: null,
  deliveryAddress: '',
  vehicleNumber: null,
  notes: '',
} satisfies Partial<BusinessDocument>;

type OptionalField = keyof typeof OPTIONAL_FIELDS;
type AssignedField = 'number' | 'seriesLetter' | 'sequenceNumber' | 'shop';
export type DocumentFields = Omit<RecordFields<'document'>, OptionalField | AssignedField> &
  Partial<Pick<BusinessDocument, OptionalField>>;

/** Checks the license and the dates, takes this phone's next number, and saves the document with a copy of the shop. */
export async function appendDocument(command: Command, fields: DocumentFields): Promise<BusinessDocument> {
  const { executor, shop, device } = command;
  command.assertLicense();
  if (affectsBalance(fields)) assertMonthOpen(shop, fields.date);
  if (fields.dueDate && fields.dueDate < fields.date) throw new DomainError({ code: 'dueDateBeforeDate' });

  const numbering = await getNextDocumentNumber(executor, shop, {
    type: fields.type,
    seriesLetter: device.seriesLetter,
    date: fields.date,
  });
  return command.appendRecord('document', { ...OPTIONAL_FIELDS, ...fields, ...numbering, shop });
}
