import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BarChart, type BarChartProps } from '../../ui/bar-chart';
import { Card } from '../../ui/card';
import { IconBox, type IconName } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { Tone } from '../../ui/theme';
import { useIsTablet } from '../../ui/use-is-tablet';

interface ChartCardProps extends BarChartProps {
  icon: IconName;
  tone: Tone;
  title: string;
  figure: string;
  caption: string;
  isEmpty: boolean;
  emptyMessage: string;
}

/** An item of a wrapping row: one per line on a phone, and two on a tablet. */
export function ChartCard(props: PropsWithChildren<ChartCardProps>): ReactElement {
  const { icon, tone, title, figure, caption, bars, isEmpty, emptyMessage, children } = props;
  return (
    <Card style={[styles.card, { flexBasis: useIsTablet() ? '45%' : '100%' }]}>
      <Row gap={12}>
        <IconBox name={icon} tone={tone} />
        <Column fill>
          <Row wrap gap={4} justify="space-between">
            <Text role="heading" variant="title">
              {title}
            </Text>
            {!isEmpty && (
              <Text variant="headline" color="primary" isTabular>
                {figure}
              </Text>
            )}
          </Row>
          <Text variant="caption">{isEmpty ? emptyMessage : caption}</Text>
        </Column>
      </Row>
      {!isEmpty && <BarChart bars={bars} highlightedBar={props.highlightedBar} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: 'space-between' } });
