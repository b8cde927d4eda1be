import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Spinner } from '../../ui/spinner';
import { useAppTheme } from '../../ui/theme';

const CORNERS_PATH =
  'M2 24V12Q2 2 12 2h12M76 2h12q10 0 10 10v12M98 76v12q0 10-10 10H76M24 98H12Q2 98 2 88V76';

/** Marks the part of the viewfinder in which to hold a code. */
export function ScanTarget({ isBusy }: { isBusy: boolean }): ReactElement {
  const { colors } = useAppTheme();

  return (
    <Column align="center" justify="center" style={styles.target}>
      <Svg aria-hidden viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Path
          d={CORNERS_PATH}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
      </Svg>
      {isBusy ? (
        <Spinner size="large" color="accent" />
      ) : (
        <Icon name="qrcode" color="heroContainer" size={72} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ target: { height: '66%', aspectRatio: 1 } });
