import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FormSegmentedField, FormTextField } from '@/components/forms/FormFields';
import { FormScreen } from '@/components/forms/FormScreen';
import { toOptions } from '@/components/ui/option';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { navigateBack } from '@/hooks/navigateBack';
import { useSettings } from '@/hooks/useSettings';
import type { Project } from '@/lib/db/tables';
import { projectFormSchema, saveProject, toProjectFormValues } from '@/lib/projects/projectForm';
import { PROJECT_UNIT_LABELS } from '@/lib/units/length';

export function ProjectEditor({ project }: { project: Project | undefined }): ReactElement {
  const { defaultLengthUnit } = useSettings();
  const form = useRecordForm({
    draftKey: { formName: 'project', recordId: project?.id, projectId: project?.id },
    schema: projectFormSchema,
    initialValues: toProjectFormValues(project, defaultLengthUnit),
    save: (transaction, values) => saveProject(transaction, project, values),
    onSaved: ({ id }) => (project ? navigateBack() : router.replace(`/project/${id}`)),
  });
  const { control } = form;

  return (
    <FormScreen form={form} title={project ? 'Edit project' : 'New project'}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        keyboard="name"
        autoFocus={!project}
      />
      <FormTextField
        control={control}
        name="client"
        label="Client"
        keyboard="name"
        placeholder="Optional"
      />
      <FormTextField
        control={control}
        name="site"
        label="Site address"
        keyboard="name"
        placeholder="Optional"
      />
      <FormTextField
        control={control}
        name="jobNo"
        label="Job number"
        keyboard="code"
        placeholder="Optional"
      />
      <FormSegmentedField
        control={control}
        name="lengthUnit"
        label="Length unit"
        options={toOptions(PROJECT_UNIT_LABELS)}
        hint="You can change this at any time. Lengths are converted, so 10 ft becomes 3.048 m."
      />
    </FormScreen>
  );
}
