import { Parser } from 'saxen';

/** Entities in the values are not decoded. */
export type XmlAttributes = Record<string, string | undefined>;

/** Receives element names without their namespace prefix. */
export interface XmlListener {
  onOpenTag: (name: string, getAttributes: () => XmlAttributes, decodeEntities: (text: string) => string) => void;
  onText?: (text: string) => void;
  onCloseTag?: (name: string) => void;
}

export function removePrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

export function createXmlParser({ onOpenTag, onText, onCloseTag }: XmlListener): Parser {
  return new Parser()
    .on('openTag', (name, getAttributes, decodeEntities) =>
      onOpenTag(removePrefix(name), getAttributes, decodeEntities),
    )
    .on('text', (text, decodeEntities) => onText?.(decodeEntities(text)))
    .on('closeTag', (name) => onCloseTag?.(removePrefix(name)));
}
