import { markup, type Markup } from './markup.ts';

/** In millimetres. */
export interface PageSize {
  width: number;
  height: number;
  /** The same on all four sides. */
  margin: number;
}

export const A4_PAPER = { width: 210, height: 297 };

/** Everything that a PDF is made from. */
export interface HtmlPage {
  /** Also names the file. */
  title: string;
  size: PageSize;
  /** Not escaped, so it must not contain user text. */
  styles: string;
  body: Markup;
}

const FONT_FACES = [
  { file: 'Inter-400', family: 'Inter', weight: 400, pattern: /./ },
  { file: 'Inter-600', family: 'Inter', weight: 600, pattern: /./ },
  { file: 'NotoSansDevanagari-400', family: 'Devanagari', weight: 400, pattern: /[\u0900-\u097F]/ },
  { file: 'NotoSansDevanagari-600', family: 'Devanagari', weight: 600, pattern: /[\u0900-\u097F]/ },
] as const;

export type PageFontName = (typeof FONT_FACES)[number]['file'];

const BASE_STYLES = `
* { box-sizing: border-box; margin: 0; }
body { font-family: Inter, Devanagari, sans-serif; -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none; }
b, h1, h2, h3, th { font-weight: 600; }`;

/** Returns a self-contained HTML document. `readFont` returns a TrueType file in base64. */
export async function renderHtmlPage(
  { title, size, styles, body }: HtmlPage,
  readFont: (name: PageFontName) => Promise<string>,
): Promise<string> {
  const fontRules = await Promise.all(
    FONT_FACES.filter(({ pattern }) => pattern.test(body.html)).map(async ({ file, family, weight }) => {
      const source = `url(data:font/ttf;base64,${await readFont(file)})`;
      return `@font-face { font-family: ${family}; font-weight: ${weight}; src: ${source}; }`;
    }),
  );
  const pageRule = `@page { size: ${size.width}mm ${size.height}mm; margin: ${size.margin}mm; }`;
  const head = markup`<meta charset="utf-8"><title>${title}</title>`;
  const styleSheet = [...fontRules, pageRule, BASE_STYLES, styles].join('\n');
  return `<!doctype html><html><head>${head.html}<style>${styleSheet}</style></head><body>${body.html}</body></html>`;
}
