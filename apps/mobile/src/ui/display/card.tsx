import { Children, Fragment, type ReactNode } from 'react';
import { Column, Divider } from '../primitives/layout';
import { createStyles } from '../theme/theme';
import { RADII, type SpacingName } from '../theme/tokens';

interface CardProps {
  children: ReactNode;
  padding?: SpacingName;
  gap?: SpacingName;
  flex?: number;
}

export function Card(props: CardProps) {
  return <Column background="surface" style={useStyles().card} {...props} />;
}

/** A card with a divider between its rows. */
export function RowCard({ children }: { children: ReactNode }) {
  return (
    <Card>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider inset="lg" />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { borderRadius: RADII.card, borderWidth: 1, borderColor: colors.outlineVariant, overflow: 'hidden' },
}));
