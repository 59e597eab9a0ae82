import type { RasterTextStyle, TextRasterizer } from '@pos/formats';
import type { Skia, SkTypefaceFontProvider } from '@shopify/react-native-skia';

type FontFamily = RasterTextStyle['fontFamily'];

/** Wider than any line, so that the text does not wrap. */
const LAYOUT_WIDTH = 4096;

/** `skia` is a parameter so that tests can pass Skia's headless build. `readFont` returns base64. */
export function createSkiaTextRasterizer(
  skia: typeof Skia,
  readFont: (fontFamily: FontFamily) => Promise<string>,
): TextRasterizer {
  const fontProviders = new Map<FontFamily, SkTypefaceFontProvider>();

  async function loadFontProvider(fontFamily: FontFamily) {
    const typeface = skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBase64(await readFont(fontFamily)));
    if (!typeface) throw new Error(`Skia cannot read the font ${fontFamily}`);
    const fontProvider = skia.TypefaceFontProvider.Make();
    fontProvider.registerFont(typeface, fontFamily);
    fontProviders.set(fontFamily, fontProvider);
    return fontProvider;
  }

  return {
    async rasterizeText(text, { fontFamily, fontSize, height, baseline }) {
      const fontProvider = fontProviders.get(fontFamily) ?? (await loadFontProvider(fontFamily));
      const paragraph = skia.ParagraphBuilder.Make({}, fontProvider)
        .pushStyle({ color: skia.Color('black'), fontFamilies: [fontFamily], fontSize })
        .addText(text)
        .build();
      paragraph.layout(LAYOUT_WIDTH);

      const width = Math.max(1, Math.ceil(paragraph.getLongestLine()));
      const surface = skia.Surface.Make(width, height);
      if (!surface) throw new Error(`Skia cannot allocate a surface of ${width} × ${height}`);
      paragraph.paint(surface.getCanvas(), 0, baseline - (paragraph.getLineMetrics()[0]?.baseline ?? 0));
      const image = surface.makeImageSnapshot();
      const pixels = image.readPixels();
      for (const resource of [image, surface, paragraph]) resource.dispose();
      if (!pixels) throw new Error(`Skia cannot read a surface of ${width} × ${height}`);
      return { width, pixels };
    },
  };
}
