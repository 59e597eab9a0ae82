import type { XmlAttributes, XmlListener } from './xml-parser.ts';

const ESCAPED_CHARACTER_PATTERN = /_x([\da-fA-F]{4})_/g;

/** Decodes the characters that XML cannot hold, such as `_x001B_`. */
export function unescapeText(text: string): string {
  return text.replace(ESCAPED_CHARACTER_PATTERN, (_, hexCode: string) => String.fromCharCode(parseInt(hexCode, 16)));
}

/**
 * Calls `onElement` for each `elementName`, a cell or a shared string, with its attributes and the text of its value.
 * Runs of rich text are joined, and formulas and phonetic guides are left out.
 */
export function createTextListener(
  elementName: 'c' | 'si',
  onElement: (text: string, attributes: XmlAttributes) => void,
): XmlListener {
  let attributes: XmlAttributes = {};
  let text = '';
  let isInValue = false;
  let isInPhoneticGuide = false;
  return {
    onOpenTag(name, getAttributes) {
      if (name === elementName) {
        attributes = getAttributes();
        text = '';
      }
      if (name === 'rPh') isInPhoneticGuide = true;
      isInValue = (name === 'v' || name === 't') && !isInPhoneticGuide;
    },
    onText(content) {
      if (isInValue) text += content;
    },
    onCloseTag(name) {
      isInValue = false;
      if (name === 'rPh') isInPhoneticGuide = false;
      if (name === elementName) onElement(text, attributes);
    },
  };
}
