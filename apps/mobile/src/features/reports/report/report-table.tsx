import {
  REPORT_COLUMN_KINDS,
  type ReportCells,
  type ReportColumn,
  type ReportColumnKind,
  type ScreenColumn,
} from '@pos/domain';
import {
  formatCell,
  formatFigure,
  getColumnTitle,
  isNumericColumn,
  REPORT_LABELS,
  type ReportLocale,
} from '@pos/formats';
import type { ReactNode } from 'react';
import { Column, FittedText, Row, Text, Touchable, type TextProps } from '../../../ui';

interface TableProps {
  columns: readonly ScreenColumn[];
  locale: ReportLocale;
}

/** Larger words would break inside a phone's columns. */
const MAX_CELL_FONT_SCALE = 1.1;

const WIDTH_SHARES: Record<ReportColumnKind, number> = {
  text: 10,
  code: 7,
  date: 6,
  amount: 7,
  quantity: 5,
  count: 4,
  percent: 4.5,
};

/** The stock table has four quantities, and only two of them have long titles. */
const STOCK_WIDTH_SHARES: Partial<Record<ReportColumn, number>> = {
  openingMilli: 6,
  inMilli: 4,
  outMilli: 4,
  closingMilli: 5.5,
};

/** The first column names the row, so it stays on the left even when it is a rate. */
function getAlignment(column: ReportColumn, index: number) {
  return index > 0 && isNumericColumn(column) ? 'right' : undefined;
}

function Cells({
  columns,
  renderCell,
}: Pick<TableProps, 'columns'> & { renderCell: (column: ScreenColumn, index: number) => ReactNode }) {
  return (
    <Row flex={1} align="flex-start" paddingX="lg" style={{ gap: 6 }}>
      {columns.map((column, index) => (
        <Column key={column[0]} flex={STOCK_WIDTH_SHARES[column[0]] ?? WIDTH_SHARES[REPORT_COLUMN_KINDS[column[0]]]}>
          {renderCell(column, index)}
        </Column>
      ))}
    </Row>
  );
}

/** Keeps the "5 kg" of "Basmati Rice 5 kg" on one line. */
function attachTrailingUnit(text: string): string {
  return text.replace(/(\d) (?=\S+$)/, '$1\u00A0');
}

/** The HSN column is narrower than a long word, so its sample name is one line that continues under the rate. */
const SAMPLE_NAME_PROPS: TextProps = { numberOfLines: 1, style: { minWidth: '185%' } };

/** Words wrap. Figures and codes shrink instead, because they must be read whole. */
function CellText({ column, text, ...props }: TextProps & { column: ReportColumn; text: string }) {
  if (text === '') return null;
  if (REPORT_COLUMN_KINDS[column] === 'text')
    return (
      <Text numberOfLines={3} maxFontSizeMultiplier={MAX_CELL_FONT_SCALE} {...props}>
        {attachTrailingUnit(text)}
      </Text>
    );
  return text.includes(' ') ? (
    <Text maxFontSizeMultiplier={MAX_CELL_FONT_SCALE} {...props}>
      {text}
    </Text>
  ) : (
    <FittedText maxFontSizeMultiplier={MAX_CELL_FONT_SCALE} {...props}>
      {text}
    </FittedText>
  );
}

function describeCells({ columns, locale }: TableProps, cells: ReportCells): string {
  const { columns: titles } = REPORT_LABELS[locale.language];
  const descriptions = columns.flat().flatMap((column) => {
    const text = column && formatFigure(cells, column, locale);
    return column && text ? `${titles[column]} ${text}` : [];
  });
  return descriptions.join(', ');
}

export function TableHeader({ columns, locale }: TableProps) {
  return (
    <Row background="background" paddingY="sm">
      <Cells
        columns={columns}
        renderCell={([column], index) => (
          <Text
            variant="caption"
            weight="600"
            color="onSurfaceVariant"
            align={getAlignment(column, index)}
            maxFontSizeMultiplier={1}
            numberOfLines={1}
          >
            {getColumnTitle(column, locale.language)}
          </Text>
        )}
      />
    </Row>
  );
}

export function TableRow({ cells, onPress, ...table }: TableProps & { cells: ReportCells; onPress?: () => void }) {
  const { columns, locale } = table;
  const description = describeCells(table, cells);
  const content = (
    <Row paddingY="sm" style={{ minHeight: 52 }}>
      <Cells
        columns={columns}
        renderCell={([main, detail], index) => (
          <>
            <CellText
              align={getAlignment(main, index)}
              column={main}
              text={formatCell(cells, main, locale)}
              weight={index === 0 || index === columns.length - 1 ? '600' : '400'}
            />
            {detail && (
              <CellText
                align={getAlignment(main, index)}
                column={detail}
                text={formatFigure(cells, detail, locale)}
                variant="caption"
                color="onSurfaceVariant"
                {...(detail === 'sampleItemName' && SAMPLE_NAME_PROPS)}
              />
            )}
          </>
        )}
      />
    </Row>
  );
  if (!onPress)
    return (
      <Column accessible aria-label={description}>
        {content}
      </Column>
    );
  return (
    <Touchable aria-label={description} feedback="fade" onPress={onPress}>
      {content}
    </Touchable>
  );
}

/** Renders nothing when no column of the table has a total. */
export function TotalRow({ totals, ...table }: TableProps & { totals: ReportCells }) {
  const { columns, locale } = table;
  const { total: label } = REPORT_LABELS[locale.language];
  if (!columns.some(([column]) => column in totals)) return null;
  return (
    <Row accessible aria-label={`${label}: ${describeCells(table, totals)}`} background="background" paddingY="md">
      <Cells
        columns={columns}
        renderCell={([column], index) =>
          index === 0 ? (
            <Text variant="label" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
              {label}
            </Text>
          ) : (
            <CellText align="right" column={column} text={formatCell(totals, column, locale)} weight="700" />
          )
        }
      />
    </Row>
  );
}
