import { memo } from 'react';
import { HubScreen } from '@/components/hub/HubScreen';

// The router re-renders every mounted route on each navigation, and this one stays mounted.
export default memo(HubScreen);
