/** The part of saxen's API that the XLSX reader uses. The package has no types of its own. */
declare module 'saxen' {
  type DecodeEntities = (text: string) => string;

  /** Throws for malformed XML, unless it has an `error` listener. */
  export class Parser {
    on(
      event: 'openTag',
      listener: (name: string, getAttributes: () => Record<string, string>, decodeEntities: DecodeEntities) => void,
    ): this;
    on(event: 'closeTag', listener: (name: string) => void): this;
    on(event: 'text', listener: (text: string, decodeEntities: DecodeEntities) => void): this;
    write(xml: string): this;
    end(): void;
  }
}
