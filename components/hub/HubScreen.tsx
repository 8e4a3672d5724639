import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { CablesHubCard } from '@/components/cables/CablesHubCard';
import { ExportHubCard } from '@/components/export/ExportHubCard';
import { SurveyHubCard } from '@/components/survey/SurveyHubCard';
import { Grid } from '@/components/ui/Grid';
import { IconButton } from '@/components/ui/IconButton';
import { ScrollScreen } from '@/components/ui/screen/ScrollScreen';
import { useProject } from '@/hooks/useProject';
import { joinDetails } from '@/lib/text/phrases';
import { HUB_SECTIONS } from './hubSections';
import { SectionTile } from './SectionTile';

/** In a narrower window the longest tile title would break across lines. */
const THREE_COLUMN_MIN_WIDTH = 350;

export function HubScreen(): ReactElement {
  const project = useProject();
  const { width } = useWindowDimensions();
  return (
    <ScrollScreen
      title={project.name}
      subtitle={joinDetails(project.client, project.jobNo)}
      actions={
        <IconButton
          icon={Pencil}
          label="Edit project"
          size={22}
          onPress={() => router.navigate(`/project-editor/${project.id}`)}
        />
      }
    >
      <CablesHubCard />
      <SurveyHubCard />
      <Grid columnCount={width < THREE_COLUMN_MIN_WIDTH ? 2 : 3}>
        {HUB_SECTIONS.map((section) => (
          <SectionTile key={section.path} {...section} />
        ))}
      </Grid>
      <ExportHubCard />
    </ScrollScreen>
  );
}
