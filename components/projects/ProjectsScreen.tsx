import { router } from 'expo-router';
import Cable from 'lucide-react-native/icons/cable';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Illustration } from '@/components/ui/Illustration';
import { ListScreen } from '@/components/ui/screen/ListScreen';
import { useProjectList } from '@/hooks/projects/useProjectList';
import { TOUCH_TARGET } from '@/theme/metrics';
import { ProjectCard } from './ProjectCard';

const CLIPBOARD_DRAWING = (
  <Illustration
    shapes="M66 22h60a6 6 0 0 1 6 6v86a6 6 0 0 1-6 6H66a6 6 0 0 1-6-6V28a6 6 0 0 1 6-6zM160 50h16v26l-4 12h-8l-4-12z"
    lines="M84 22v-4a3 3 0 0 1 3-3h18a3 3 0 0 1 3 3v4M70 42h9v9h-9zM70 62h9v9h-9zM70 82h9v9h-9zM87 47h34M87 67h26M87 87h30M160 60h16M160 76h16M165 50v-6M171 50v-6"
    accentLines="M72 45l4 4 7-10M72 65l4 4 7-10M168 89c0 30-22 42-60 42s-80 4-84-24"
  />
);

const openNewProject = (): void => router.navigate('/project-editor/new');

export function ProjectsScreen(): ReactElement {
  const { projects, query, setQuery } = useProjectList();
  return (
    <ListScreen
      title="Projects"
      leading={
        <View style={styles.logo}>
          <Icon icon={Cable} size={22} />
        </View>
      }
      actions={
        <IconButton icon={Settings} label="Settings" onPress={() => router.navigate('/settings')} />
      }
      addAction={{ label: 'New project', onPress: openNewProject }}
      search={{ query, placeholder: 'Search by name or client', onChangeQuery: setQuery }}
      items={projects}
      renderItem={(project) => <ProjectCard project={project} />}
      emptyState={{
        drawing: CLIPBOARD_DRAWING,
        title: 'No projects yet',
        message: 'A project holds one job: its survey, cables, rack and hand-off report.',
        action: { label: 'Create', icon: Plus, onPress: openNewProject },
      }}
    />
  );
}

const styles = StyleSheet.create({ logo: { width: TOUCH_TARGET, alignItems: 'center' } });
