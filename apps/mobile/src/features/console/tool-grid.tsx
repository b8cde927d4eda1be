import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Section } from '../../ui/card';
import { ScrollContent } from '../../ui/screen';
import type { Tone } from '../../ui/theme';
import { TileGrid } from '../../ui/tile-grid';
import type { ConsoleTool } from './entries';
import { useConsoleTools } from './tools';

function ToolGroup({
  group,
  tone,
}: {
  group: ConsoleTool['group'];
  tone: Tone;
}): ReactElement | null {
  const { t } = useTranslation();
  const tiles = useConsoleTools()
    .filter((tool) => tool.group === group)
    .map((tool) => ({ ...tool, tone }));
  if (tiles.length === 0) return null;

  return (
    <Section title={t(`console.toolGroups.${group}`)}>
      <Card>
        <TileGrid tiles={tiles} />
      </Card>
    </Section>
  );
}

export function ToolGrid(): ReactElement {
  return (
    <ScrollContent>
      <ToolGroup group="security" tone="primary" />
      <ToolGroup group="service" tone="info" />
      <ToolGroup group="finance" tone="warning" />
      <ToolGroup group="administration" tone="primary" />
    </ScrollContent>
  );
}
