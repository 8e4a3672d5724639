import { memo } from 'react';
import { RackScreen } from '@/components/rack/RackScreen';

// The router re-renders every mounted route on each navigation, and this one stays mounted.
export default memo(RackScreen);
