import { memo } from 'react';
import { ProjectsScreen } from '@/components/projects/ProjectsScreen';

// The router re-renders every mounted route on each navigation, and this one stays mounted.
export default memo(ProjectsScreen);
