import { useWindowDimensions } from 'react-native';
import { SPLIT_VIEW_MIN_WIDTH } from '@/theme/metrics';

export function useIsSplitView(): boolean {
  return useWindowDimensions().width >= SPLIT_VIEW_MIN_WIDTH;
}
