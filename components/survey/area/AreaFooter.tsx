import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/screen/layout';
import { HStack } from '@/components/ui/Stack';
import { useAddPhotos } from '@/hooks/photos/useAddPhotos';
import type { AreaSession } from '@/hooks/survey/useAreaSession';
import { useArePhotosAllowed } from '@/hooks/survey/useSurvey';
import { createStylesHook } from '@/hooks/useTheme';
import { countProgress, getGeneralPhotoTarget } from '@/lib/survey/area';
import type { Area } from '@/lib/survey/area';
import { listMissingSubjects } from '@/lib/survey/gaps';
import { RADIUS } from '@/theme/metrics';
import { useRoomActions } from '../rooms/useRoomActions';

interface FooterAction {
  label: string;
  onPress(): void;
}

interface AreaFooterProps {
  area: Area;
  session: AreaSession;
  /** The main action once the area has no questions, copies or photo prompts left. */
  finishAction: FooterAction;
}

export function AreaFooter({ area, session, finishAction }: AreaFooterProps): ReactElement {
  const styles = useStyles();
  const { showPhotoSources } = useAddPhotos();
  const { confirmCopy } = useRoomActions();
  const arePhotosAllowed = useArePhotosAllowed();

  function getMainAction(): FooterAction {
    const { answeredCount, questionCount } = countProgress(area.items);
    if (answeredCount < questionCount)
      return { label: 'Next unanswered', onPress: session.showNextUnanswered };
    if (area.hasUnconfirmedCopy)
      return { label: 'Confirm copied answers', onPress: () => confirmCopy(area) };
    if (
      arePhotosAllowed &&
      session.target.page !== 'photos' &&
      listMissingSubjects(area).length > 0
    ) {
      return { label: 'Photograph the room', onPress: () => session.showPage('photos') };
    }
    return finishAction;
  }

  return (
    <HStack align="stretch">
      <IconButton
        icon={Camera}
        label="Add photo"
        size={20}
        onPress={() => showPhotoSources(getGeneralPhotoTarget(area))}
        style={styles.photoButton}
      />
      <Button {...getMainAction()} style={layoutStyles.fill} />
    </HStack>
  );
}

const useStyles = createStylesHook((colors) => ({
  photoButton: { width: 66, borderWidth: 1, borderColor: colors.line, borderRadius: RADIUS.pill },
}));
