import type { ReactElement } from 'react';
import { FormTextField } from '@/components/forms/FormFields';
import { FormScreen } from '@/components/forms/FormScreen';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useSurvey } from '@/hooks/survey/useSurvey';
import { useProject } from '@/hooks/useProject';
import { isOpenAction, listOtherClosingNotes } from '@/lib/survey/actions';
import type { AreaAction } from '@/lib/survey/actions';
import { actionClosureRules } from '@/lib/survey/recordRules';
import { OWNER_LABELS } from '@/lib/survey/wording';
import { saveClosingNote } from '@/lib/survey/writeActions';
import { joinDetails } from '@/lib/text/phrases';

export function CloseActionScreen({ action }: { action: AreaAction }): ReactElement {
  const projectId = useProject().id;
  const { area, source } = action;
  const previousNotes = listOtherClosingNotes(action, useSurvey().actions);
  const form = useRecordForm({
    draftKey: { formName: 'actionClosures', recordId: `${area.id}/${source.id}`, projectId },
    schema: actionClosureRules,
    initialValues: { note: action.closingNote ?? '' },
    save: (transaction, { note }) => saveClosingNote(transaction, projectId, action, note),
  });

  return (
    <FormScreen
      form={form}
      title="Closing note"
      subtitle={joinDetails(area.name, OWNER_LABELS[action.owner])}
      submitLabel={isOpenAction(action) ? 'Close action' : 'Save'}
    >
      <Text variant="strong">{action.text}</Text>
      <FormTextField
        control={form.control}
        name="note"
        label="How was it settled?"
        multiline
        autoFocus
        hint={
          source.kind === 'answer'
            ? `This closes it for ${area.name} only. It reopens if the answer changes.`
            : undefined
        }
      />
      {previousNotes.length > 0 ? <SectionHeading title="Use the note from another room" /> : null}
      <ChipRow wrap>
        {previousNotes.map((note) => (
          <Chip key={note} label={note} onPress={() => form.patchValues({ note })} />
        ))}
      </ChipRow>
    </FormScreen>
  );
}
