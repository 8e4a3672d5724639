import { memo } from 'react';
import { SurveyScreen } from '@/components/survey/SurveyScreen';

// The router re-renders every mounted route on each navigation, and this one stays mounted.
export default memo(SurveyScreen);
