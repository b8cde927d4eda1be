import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { createStyles, RADII } from './theme';

const STEP_MARKERS = {
  done: { name: 'check-circle', color: 'primary' },
  failed: { name: 'close-circle', color: 'error' },
  message: { name: 'message-text', color: 'info' },
  upcoming: { name: 'circle-outline', color: 'outline' },
} as const;

export interface TimelineStep {
  title: string;
  state: keyof typeof STEP_MARKERS;
  time?: string;
  description?: string;
  content?: ReactNode;
}

/** A step is done once it has a formatted `time`, and upcoming until then. */
export function createTimelineStep(title: string, time: string | null): TimelineStep {
  return time ? { title, state: 'done', time } : { title, state: 'upcoming' };
}

/** What someone wrote at a step. */
export function TimelineNote({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.note}>
      <Text selectable>{text}</Text>
    </View>
  );
}

export function Timeline({ steps }: { steps: TimelineStep[] }): ReactElement {
  const styles = useStyles();
  return (
    <View>
      {steps.map(({ title, state, time, description, content }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <Row key={index} gap={12} align="stretch">
            <Column align="center">
              <Icon {...STEP_MARKERS[state]} />
              {!isLast && <View style={styles.connector} />}
            </Column>
            <Column fill gap={2} style={!isLast && styles.stepSpacing}>
              <Row wrap justify="space-between" style={styles.heading}>
                <Text
                  variant="bodyStrong"
                  color={state === 'upcoming' ? 'onSurfaceVariant' : 'onSurface'}
                >
                  {title}
                </Text>
                {time !== undefined && (
                  <Text variant="caption" isTabular>
                    {time}
                  </Text>
                )}
              </Row>
              {description !== undefined && <Text variant="caption">{description}</Text>}
              {content}
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  connector: { flex: 1, width: 2, backgroundColor: colors.outlineVariant },
  stepSpacing: { paddingBottom: 16 },
  heading: { columnGap: 8 },
  note: {
    marginTop: 6,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceVariant,
  },
}));
