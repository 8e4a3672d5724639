import { memo } from 'react';
import { CablesScreen } from '@/components/cables/CablesScreen';

// The router re-renders every mounted route on each navigation, and this one stays mounted.
export default memo(CablesScreen);
