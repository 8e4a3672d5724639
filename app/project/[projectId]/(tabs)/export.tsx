import { memo } from 'react';
import { ExportScreen } from '@/components/export/ExportScreen';

// The router re-renders every mounted route on each navigation, and this one stays mounted.
export default memo(ExportScreen);
