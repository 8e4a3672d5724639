import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useDeferredValue, useState } from 'react';
import type { ReactElement } from 'react';
import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { ErrorRefContext } from '@/components/ui/FieldMessage';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/screen/Screen';
import { navigateBack } from '@/hooks/navigateBack';
import { useAreaSession } from '@/hooks/survey/useAreaSession';
import { useFieldErrorCount } from '@/hooks/survey/useFieldErrorCount';
import { useArea } from '@/hooks/survey/useSurvey';
import { describeAnswered, isBlank } from '@/lib/survey/area';
import type { Area } from '@/lib/survey/area';
import type { Position } from '@/lib/survey/pages';
import { joinDetails } from '@/lib/text/phrases';
import { AreaFooter } from './AreaFooter';
import { AreaSwitcher } from './AreaSwitcher';
import { PageChips } from './PageChips';
import { PhotosPage } from './PhotosPage';
import { QuestionsPage } from './QuestionsPage';

interface AreaScreenProps {
  areaId: string;
  /** Defaults to where the area was left. */
  initialPosition?: Position;
  /** The screen stands beside the overview, so there is nothing to go back to. */
  isPane?: boolean;
  onSwitchArea(areaId: string): void;
}

function AreaEditor({
  area,
  initialPosition,
  isPane,
  onSwitchArea,
}: Omit<AreaScreenProps, 'areaId'> & { area: Area }): ReactElement {
  const session = useAreaSession(area, initialPosition);
  const { recorder, showPage } = session;
  // The tapped chip paints before its page has rendered.
  const target = useDeferredValue(session.target);
  const { errorCount, registerErrorView } = useFieldErrorCount();
  const [isSwitching, setIsSwitching] = useState(false);

  return (
    <Screen
      title={area.name}
      subtitle={joinDetails(
        describeAnswered(area.items),
        errorCount === 0 && !isBlank(area) && 'saved',
      )}
      leading={isPane ? null : undefined}
      actions={
        <IconButton
          icon={ArrowLeftRight}
          label="Switch room"
          size={22}
          onPress={() => setIsSwitching(true)}
        />
      }
      footer={
        <AreaFooter
          area={area}
          session={session}
          finishAction={
            isPane
              ? { label: 'Next room', onPress: () => setIsSwitching(true) }
              : { label: 'Done', onPress: navigateBack }
          }
        />
      }
    >
      <PageChips area={area} selectedPage={session.target.page} onSelect={showPage} />
      <ErrorRefContext value={registerErrorView}>
        {target.page === 'photos' ? (
          <PhotosPage area={area} />
        ) : (
          <QuestionsPage key={target.page} area={area} target={target} recorder={recorder} />
        )}
      </ErrorRefContext>
      {isSwitching ? (
        <AreaSwitcher
          areaId={area.id}
          onSelect={onSwitchArea}
          onClosed={() => setIsSwitching(false)}
        />
      ) : null}
    </Screen>
  );
}

/** The questions of the site or of one room. */
export function AreaScreen({ areaId, ...editorProps }: AreaScreenProps): ReactElement {
  const area = useArea(areaId);
  // The key keeps typed text from moving to another room.
  return area ? <AreaEditor key={area.id} area={area} {...editorProps} /> : <NotFoundScreen />;
}
