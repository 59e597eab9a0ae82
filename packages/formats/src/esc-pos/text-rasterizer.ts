export interface RasterTextStyle {
  /** A bundled font. The rasterizer takes the glyphs that it lacks from the system's fonts. */
  fontFamily: `${'NotoSansMono' | 'NotoSansDevanagari'}-${'500' | '700'}`;
  /** Like `height` and `baseline`, in pixels. */
  fontSize: number;
  height: number;
  baseline: number;
}

export interface TextImage {
  width: number;
  /** Four bytes for each pixel, row by row. Only the fourth, the opacity, is read. */
  pixels: ArrayLike<number>;
}

export interface TextRasterizer {
  /** Draws `text` in one line on a transparent image of the text's own width. */
  rasterizeText(text: string, style: RasterTextStyle): Promise<TextImage>;
}
