import type { Gstr1Section, Language } from '@pos/domain';

const en = {
  summaryTitle: 'GST summary',
  details: 'Details',
  sections: {
    b2b: 'B2B: buyers with a GSTIN',
    b2cl: 'B2CL: other states, above ₹1 lakh',
    b2cs: 'B2CS: other sales, less returns',
    cdnr: 'CDNR: credit notes for B2B',
    cdnur: 'CDNUR: credit notes for B2CL',
    nil: 'Nil-rated, exempt and non-GST',
  } satisfies Record<Gstr1Section, string>,
  taxed: '3.1(a) Taxable sales',
  nilRatedAndExempt: '3.1(c) Nil-rated and exempt sales',
  nonGst: '3.1(e) Non-GST sales',
  unregisteredInState: '3.2 Buyers without a GSTIN',
  inputCredit: '4(A)(5) Input credit, estimated',
};

const hi: typeof en = {
  summaryTitle: 'GST सारांश',
  details: 'विवरण',
  sections: {
    b2b: 'B2B: GSTIN वाले ग्राहक',
    b2cl: 'B2CL: दूसरे राज्य, ₹1 लाख से ऊपर',
    b2cs: 'B2CS: बाकी बिक्री, वापसी घटाकर',
    cdnr: 'CDNR: B2B के क्रेडिट नोट',
    cdnur: 'CDNUR: B2CL के क्रेडिट नोट',
    nil: 'शून्य दर, कर-मुक्त और गैर-GST',
  },
  taxed: '3.1(a) कर योग्य बिक्री',
  nilRatedAndExempt: '3.1(c) शून्य दर और कर-मुक्त बिक्री',
  nonGst: '3.1(e) गैर-GST बिक्री',
  unregisteredInState: '3.2 बिना GSTIN वाले ग्राहक',
  inputCredit: '4(A)(5) इनपुट क्रेडिट, अनुमानित',
};

export const GST_RETURN_LABELS: Record<Language, typeof en> = { en, hi };
