import { COLUMN_COUNTS, type Receipt, type ReceiptRow } from '@pos/formats';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Line, Path, Svg } from 'react-native-svg';
import { hasDevanagari, type FontFamily } from '../theme/fonts';
import { PRINT_COLORS, SPACING } from '../theme/tokens';
import { QrCode } from './qr-code';

const MAX_COLUMN_WIDTH = 7.4;
// A character of Noto Sans Mono is 0.6 em wide; the remainder keeps rounding from wrapping a full line.
const COLUMN_WIDTH_PER_EM = 0.61;
const TOOTH_COUNT = 24;
const TOOTH_HEIGHT = 6;

function PreviewRow({ row, columnWidth }: { row: ReceiptRow; columnWidth: number }) {
  const fontSize = columnWidth / COLUMN_WIDTH_PER_EM;
  const weight = row.emphasis === 'normal' ? '500' : '700';
  const rowText = row.cells
    .map((cell) => cell.text)
    .join(' ')
    .trim();
  return (
    <View accessible aria-label={rowText} style={[styles.row, row.emphasis === 'large' && styles.largeRow]}>
      {row.cells.map(({ text, columnCount, alignment }, index) => {
        const fontFamily: FontFamily = hasDevanagari(text) ? `NotoSansDevanagari-${weight}` : `NotoSansMono-${weight}`;
        const style: TextStyle = {
          width: columnCount * columnWidth,
          color: PRINT_COLORS.ink,
          fontFamily,
          fontSize,
          lineHeight: Math.round(fontSize * (hasDevanagari(rowText) ? 1.5 : 1.28)),
          textAlign: alignment,
        };
        return (
          <Text key={index} allowFontScaling={false} style={style}>
            {text}
          </Text>
        );
      })}
    </View>
  );
}

/** Draws a receipt as the printer would. */
export function ReceiptPreview({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation();
  const columnCount = COLUMN_COUNTS[receipt.paperWidth];
  const margin = receipt.paperWidth === 58 ? 20 : SPACING.sm;
  const availableWidth = useSafeAreaFrame().width - 2 * (margin + SPACING.sm);
  const columnWidth = Math.min(MAX_COLUMN_WIDTH, availableWidth / columnCount);
  const textWidth = columnCount * columnWidth;
  const paperWidth = textWidth + 2 * margin;
  const halfTooth = paperWidth / TOOTH_COUNT / 2;

  return (
    <View style={{ width: paperWidth, alignSelf: 'center' }}>
      <View style={[styles.paper, { paddingHorizontal: margin }]}>
        {receipt.blocks.map((block, index) => {
          if (block.type === 'row') return <PreviewRow key={index} row={block} columnWidth={columnWidth} />;
          if (block.type === 'qrCode')
            return <QrCode key={index} content={block.content} size={180} label={t('upiQrCode')} />;
          return (
            <Svg key={index} width={textWidth} height={10} aria-hidden>
              <Line x1={0} y1={5.5} x2={textWidth} y2={5.5} stroke={PRINT_COLORS.ink} strokeDasharray="3 2" />
            </Svg>
          );
        })}
      </View>
      <Svg width={paperWidth} height={TOOTH_HEIGHT} aria-hidden>
        <Path
          d={`M0 0${`l${halfTooth} ${TOOTH_HEIGHT}l${halfTooth} -${TOOTH_HEIGHT}`.repeat(TOOTH_COUNT)}z`}
          fill={PRINT_COLORS.paper}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { paddingTop: SPACING.md, paddingBottom: SPACING.sm, backgroundColor: PRINT_COLORS.paper },
  row: { flexDirection: 'row' },
  largeRow: { marginVertical: 6, transform: [{ scaleY: 1.7 }] },
});
