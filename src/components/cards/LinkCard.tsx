import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, type Tone } from '../../themes';
import { Icon } from '../icons/Icon';
import { Row, Stack } from '../layout/Stack';
import { Text } from '../texts/Text';
import { Card } from './Card';

interface LinkCardProps {
  title: string;
  /** A small line above the title. */
  caption?: string;
  edge?: Tone;
  onPress(): void;
  /** At the card's start. */
  children?: ReactNode;
}

/** A card that leads to another screen. */
export function LinkCard({ title, caption, children, ...card }: LinkCardProps) {
  return (
    <Card {...card} style={styles.card}>
      <Row gap="lg">
        {children}
        <Stack fill>
          {caption ? (
            <Text size="small" tone="muted">
              {caption}
            </Text>
          ) : null}
          <Text weight="medium" numberOfLines={2}>
            {title}
          </Text>
        </Stack>
        <Icon name="chevron-right" tone="muted" size={18} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.md } });
