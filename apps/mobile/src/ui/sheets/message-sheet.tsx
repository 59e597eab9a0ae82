import { IconTile } from '../display/avatar';
import type { IconComponent } from '../primitives/icon';
import { Column } from '../primitives/layout';
import { Text } from '../primitives/text';
import type { Tone } from '../theme/tokens';
import { SheetFrame, type SheetFrameProps } from './sheet-frame';

export interface MessageSheetProps extends Pick<
  SheetFrameProps,
  'title' | 'onClose' | 'children' | 'footer' | 'error'
> {
  icon: IconComponent;
  tone: Tone;
  message: string;
}

/** Says what happened, with the next steps in `footer`. */
export function MessageSheet({ icon, tone, message, children, ...sheetProps }: MessageSheetProps) {
  return (
    <SheetFrame heading={<IconTile icon={icon} tone={tone} size={56} />} {...sheetProps}>
      <Column gap="xs">
        <Text role="heading" variant="titleLarge">
          {sheetProps.title}
        </Text>
        <Text variant="bodyStrong" weight="400" color="onSurfaceVariant">
          {message}
        </Text>
      </Column>
      {children}
    </SheetFrame>
  );
}
