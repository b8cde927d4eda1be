import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../ui/layout';
import { RADII } from '../../ui/theme';

/** Gives each child a rounded square, three to a row. */
export function PhotoTiles({ children }: PropsWithChildren): ReactElement {
  return (
    <Row wrap style={styles.grid}>
      {Children.map(
        children,
        (child) =>
          child && (
            <View style={styles.cell}>
              <View style={styles.tile}>{child}</View>
            </View>
          ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -4 },
  cell: { width: '33.3%', maxWidth: 130, padding: 4 },
  tile: { aspectRatio: 1, borderRadius: RADII.field, overflow: 'hidden' },
});
