import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme';
import { Card } from '../ui/Card';
import { Touchable } from '../ui/Touchable';
import { Type } from '../ui/Type';

export interface ItemRowProps {
  testID: string;
  picture: ReactNode;
  title: string;
  subtitle: string | null;
  onPress(): void;
  /** Buttons at the end of the row. */
  children?: ReactNode;
}

/** A card in a list: a collection, a tag or a bookmark. */
export function ItemRow({
  testID,
  picture,
  title,
  subtitle,
  onPress,
  children,
}: ItemRowProps) {
  return (
    <Card style={styles.card}>
      <Touchable
        testID={testID}
        aria-label={subtitle ? `${title}, ${subtitle}` : title}
        onPress={onPress}
        style={styles.main}
      >
        {picture}
        <View style={styles.words}>
          <Type variant="item" numberOfLines={2}>
            {title}
          </Type>
          {subtitle ? (
            <Type
              variant="control"
              tone="softInk"
              numberOfLines={3}
              style={styles.subtitle}
            >
              {subtitle}
            </Type>
          ) : null}
        </View>
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACE.m,
    paddingRight: SPACE.s,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.l,
    padding: SPACE.m,
  },
  words: { flex: 1, gap: 2 },
  subtitle: { fontWeight: '400' },
});
