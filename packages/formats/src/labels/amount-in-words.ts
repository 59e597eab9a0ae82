import { PAISE_PER_RUPEE, type Language } from '@pos/domain';

const ENGLISH_UNITS = `Zero One Two Three Four Five Six Seven Eight Nine
  Ten Eleven Twelve Thirteen Fourteen Fifteen Sixteen Seventeen Eighteen Nineteen`.split(/\s+/);
const ENGLISH_TENS = ['Twenty', 'Thirty', 'Forty', 'Fifty', 'Sixty', 'Seventy', 'Eighty', 'Ninety'];

const WORDS_BELOW_HUNDRED: Record<Language, string[]> = {
  en: [
    ...ENGLISH_UNITS,
    ...ENGLISH_TENS.flatMap((tens) => [tens, ...ENGLISH_UNITS.slice(1, 10).map((unit) => `${tens}-${unit}`)]),
  ],
  hi: `शून्य एक दो तीन चार पाँच छह सात आठ नौ
    दस ग्यारह बारह तेरह चौदह पंद्रह सोलह सत्रह अठारह उन्नीस
    बीस इक्कीस बाईस तेईस चौबीस पच्चीस छब्बीस सत्ताईस अट्ठाईस उनतीस
    तीस इकतीस बत्तीस तैंतीस चौंतीस पैंतीस छत्तीस सैंतीस अड़तीस उनतालीस
    चालीस इकतालीस बयालीस तैंतालीस चौवालीस पैंतालीस छियालीस सैंतालीस अड़तालीस उनचास
    पचास इक्यावन बावन तिरपन चौवन पचपन छप्पन सत्तावन अट्ठावन उनसठ
    साठ इकसठ बासठ तिरसठ चौंसठ पैंसठ छियासठ सड़सठ अड़सठ उनहत्तर
    सत्तर इकहत्तर बहत्तर तिहत्तर चौहत्तर पचहत्तर छिहत्तर सतहत्तर अठहत्तर उन्यासी
    अस्सी इक्यासी बयासी तिरासी चौरासी पचासी छियासी सत्तासी अट्ठासी नवासी
    नब्बे इक्यानवे बानवे तिरानवे चौरानवे पचानवे छियानवे सत्तानवे अट्ठानवे निन्यानवे`.split(/\s+/),
};

const SCALES = [
  { size: 1_00_00_000, en: 'Crore', hi: 'करोड़' },
  { size: 1_00_000, en: 'Lakh', hi: 'लाख' },
  { size: 1000, en: 'Thousand', hi: 'हज़ार' },
  { size: 100, en: 'Hundred', hi: 'सौ' },
];

function spellInteger(value: number, language: Language): string {
  const scale = SCALES.find(({ size }) => value >= size);
  if (!scale) return `${WORDS_BELOW_HUNDRED[language][value]}`;
  const leadingWords = `${spellInteger(Math.floor(value / scale.size), language)} ${scale[language]}`;
  const remainder = value % scale.size;
  return remainder === 0 ? leadingWords : `${leadingWords} ${spellInteger(remainder, language)}`;
}

/** 23600 → "Rupees Two Hundred Thirty-Six Only". `amountPaise` must not be negative. */
export function spellAmount(amountPaise: number, language: Language): string {
  const rupeeWords = spellInteger(Math.floor(amountPaise / PAISE_PER_RUPEE), language);
  const paise = amountPaise % PAISE_PER_RUPEE;
  const paiseWords = spellInteger(paise, language);
  if (language === 'hi') return `${rupeeWords} रुपये ${paise > 0 ? `और ${paiseWords} पैसे ` : ''}मात्र`;
  return `Rupees ${rupeeWords} ${paise > 0 ? `and ${paiseWords} Paise ` : ''}Only`;
}
