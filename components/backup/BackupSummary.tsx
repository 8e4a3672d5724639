import { sumBy } from 'es-toolkit';
import FileArchive from 'lucide-react-native/icons/file-archive';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/FigureRow';
import { Icon } from '@/components/ui/Icon';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { RestorePlan } from '@/lib/backup/planRestore';
import { countCables, listLibraryLines } from '@/lib/backup/wording';
import { formatDateTime } from '@/lib/text/dates';
import { formatNumber } from '@/lib/units/number';

export function BackupSummary({ plan }: { plan: RestorePlan }): ReactElement {
  const { fileName, createdAt, projects } = plan.backup;
  const libraryLines = listLibraryLines(plan);
  const figures = [
    { label: 'Projects', value: formatNumber(projects.length) },
    { label: 'Cables', value: formatNumber(sumBy(projects, countCables)) },
    { label: 'Photos', value: formatNumber(sumBy(projects, ({ photos }) => photos.length)) },
  ];

  return (
    <>
      <Card gap="md">
        <HStack gap="md">
          <Icon icon={FileArchive} color="accent" />
          <VStack gap="none" grow>
            <Text variant="medium">{`Made ${formatDateTime(createdAt)}`}</Text>
            <Text variant="caption" color="quiet">
              {fileName}
            </Text>
          </VStack>
        </HStack>
        <FigureRow figures={figures} />
      </Card>
      {libraryLines.length > 0 ? (
        <>
          <SectionHeading title="Used in every project" />
          <Card>
            {libraryLines.map(({ label, outcome }) => (
              <HStack key={label} justify="space-between" wrap>
                <Text variant="medium">{label}</Text>
                <Text variant="caption" color="quiet">
                  {outcome}
                </Text>
              </HStack>
            ))}
          </Card>
        </>
      ) : null}
      {projects.length > 0 ? <SectionHeading title="Projects" /> : null}
    </>
  );
}
