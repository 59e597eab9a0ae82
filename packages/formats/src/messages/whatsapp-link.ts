import { normalizePhone } from '@pos/domain';

/** "+91 98765 43210" and "098765 43210" → "919876543210". */
export function addCountryCode(phone: string): string {
  const digits = normalizePhone(phone);
  if (!digits) throw new RangeError(`phone "${phone}" is not an Indian number`);
  return `91${digits}`;
}

/** A `wa.me` link would open a browser when WhatsApp is absent. */
export function createWhatsAppLink(phone: string, text: string): string {
  return `whatsapp://send?phone=${addCountryCode(phone)}&text=${encodeURIComponent(text)}`;
}
