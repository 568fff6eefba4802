import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { themed } from '../theme';
import { corner, space, type Tone } from '../tokens';
import { IconTile } from './IconTile';
import { Row } from './Layout';
import { Tap, type TapProps } from './Tap';
import { TitledText } from './TitledText';

export function Card({ style, ...rest }: ViewProps): ReactNode {
  return <View {...rest} style={[useStyles().card, style]} />;
}

export function TapCard({ style, ...rest }: PropsWithChildren<TapProps>): ReactNode {
  return <Tap {...rest} style={[useStyles().card, style]} />;
}

interface HeadingProps {
  icon?: LucideIcon;
  tone?: Tone;
  title: string;
  subtitle?: string;
}

/** A card's first row. Children sit at its end. */
export function CardHeading({
  icon,
  tone,
  title,
  subtitle,
  children,
}: PropsWithChildren<HeadingProps>): ReactNode {
  return (
    <Row style={useStyles().heading}>
      {icon && <IconTile icon={icon} tone={tone} size={36} />}
      <TitledText role="heading" size="heading" subtitle={subtitle}>
        {title}
      </TitledText>
      {children}
    </Row>
  );
}

const useStyles = themed((colors, dark) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: corner.card,
    padding: space.md,
    gap: space.md,
    ...(dark
      ? { borderWidth: 1, borderColor: colors.hairline }
      : { boxShadow: '0 4px 16px rgba(12, 74, 110, 0.08)' }),
  },
  heading: { gap: 12 },
}));
