import Plus from 'lucide-react-native/icons/plus';
import { memo, useDeferredValue } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NEW_RECORD_ID } from '@/components/forms/RecordRoute';
import { AutosaveField } from '@/components/ui/AutosaveField';
import { Button } from '@/components/ui/Button';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { ScrollBody } from '@/components/ui/screen/ScrollScreen';
import { HStack } from '@/components/ui/Stack';
import type { AnswerRecorder, JumpTarget } from '@/hooks/survey/useAreaSession';
import { useScrollToTarget } from '@/hooks/survey/useScrollToTarget';
import { useArePhotosAllowed } from '@/hooks/survey/useSurvey';
import { useOpenProjectScreen } from '@/hooks/useOpenProjectScreen';
import { useProject } from '@/hooks/useProject';
import { useWrite } from '@/hooks/useWrite';
import type { Area } from '@/lib/survey/area';
import { needsPhoto } from '@/lib/survey/gaps';
import { followsParent, listPageItems } from '@/lib/survey/pages';
import { SECTIONS } from '@/lib/survey/questions';
import type { Section } from '@/lib/survey/questions';
import { saveSurveySettings } from '@/lib/survey/settings';
import { SECTION_LABELS } from '@/lib/survey/wording';
import { saveSectionNote } from '@/lib/survey/writeAnswers';
import { SPACING } from '@/theme/metrics';
import { CopiedNotice } from './CopiedNotice';
import { QuestionCard } from './QuestionCard';

/** About one screen of cards. The others render after these have painted. */
const INITIAL_CARD_COUNT = 4;

interface SectionFooterProps {
  area: Area;
  section: Section;
  /** How many questions of the section the Quick view leaves out. */
  omittedCount: number;
}

function SectionFooter({
  area: { roomId, sectionNotes },
  section,
  omittedCount,
}: SectionFooterProps): ReactElement {
  const projectId = useProject().id;
  const openScreen = useOpenProjectScreen();
  const write = useWrite();
  return (
    <>
      <AutosaveField
        label={`${SECTION_LABELS[section]} notes`}
        multiline
        initialText={sectionNotes.find((note) => note.section === section)?.text ?? ''}
        save={(transaction, text) =>
          saveSectionNote(transaction, { projectId, roomId }, section, text)
        }
      />
      <HStack justify="space-between" gap="none" wrap>
        <Button
          icon={Plus}
          label="Add question"
          variant="text"
          onPress={() =>
            openScreen(`survey/question/${NEW_RECORD_ID}`, {
              section,
              scope: roomId ? 'room' : 'site',
            })
          }
        />
        {omittedCount > 0 ? (
          <Button
            label={`${omittedCount} more in Full`}
            variant="text"
            onPress={() =>
              write((transaction) => saveSurveySettings(transaction, projectId, { mode: 'full' }))
            }
          />
        ) : null}
      </HStack>
    </>
  );
}

interface QuestionsPageProps {
  area: Area;
  target: JumpTarget;
  recorder: AnswerRecorder;
}

/** The opening page of an area, or one of its five sections. */
export const QuestionsPage = memo(function QuestionsPage({
  area,
  target,
  recorder,
}: QuestionsPageProps): ReactElement {
  const { scrollRef, contentRef, targetRef } = useScrollToTarget(target);
  const arePhotosAllowed = useArePhotosAllowed();
  const section = SECTIONS.find((candidate) => candidate === target.page);
  const pageItems = listPageItems(area, target.page);
  // An action can lead to a question that the Quick view leaves out.
  const items = pageItems.filter((item) => item.isInView || item.question.id === target.questionId);
  // Scrolling to a question needs the whole page.
  const isFullyRendered = useDeferredValue(true, target.questionId !== null);
  const renderedItems = isFullyRendered ? items : items.slice(0, INITIAL_CARD_COUNT);

  return (
    <ScrollBody scrollRef={scrollRef} contentRef={contentRef}>
      <CopiedNotice area={area} />
      {items.length === 0 ? (
        <FieldMessage hint="This section’s questions are asked in each room." />
      ) : null}
      {renderedItems.map((item, index) => {
        const { id, text } = item.question;
        const isTarget = id === target.questionId;
        return (
          <View
            key={id}
            ref={isTarget ? targetRef : null}
            role="group"
            aria-label={text}
            style={followsParent(items, index) && styles.followUp}
          >
            <QuestionCard
              item={item}
              recorder={recorder}
              roomId={area.roomId}
              promptsForPhoto={arePhotosAllowed && needsPhoto(item)}
              isHighlighted={isTarget}
              shouldFocus={isTarget && Boolean(target.shouldFocus)}
            />
          </View>
        );
      })}
      {section ? (
        <SectionFooter
          area={area}
          section={section}
          omittedCount={pageItems.length - items.length}
        />
      ) : null}
    </ScrollBody>
  );
});

const styles = StyleSheet.create({ followUp: { marginLeft: SPACING.lg } });
