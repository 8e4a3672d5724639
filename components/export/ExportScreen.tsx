import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Illustration } from '@/components/ui/Illustration';
import { toOptions } from '@/components/ui/option';
import { ScrollScreen } from '@/components/ui/screen/ScrollScreen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { useExportSettings } from '@/hooks/export/useExportSettings';
import { useOpenProjectScreen } from '@/hooks/useOpenProjectScreen';
import { useProject, useProjectSelector } from '@/hooks/useProject';
import { listChosenSectionKeys } from '@/lib/report/exportSettings';
import { listFilledSectionKeys } from '@/lib/report/sectionRegistry';
import { PAPER_LABELS } from '@/lib/settings/settings';
import { OWNER_LABELS } from '@/lib/survey/wording';
import { ExportActions } from './ExportActions';
import { FirstPageFields } from './FirstPageFields';
import { SectionChooser } from './SectionChooser';

const SURVEY_OWNER_OPTIONS = [{ value: null, label: 'Everyone' }, ...toOptions(OWNER_LABELS)];

const REPORT_DRAWING = (
  <Illustration
    shapes="M66 18h52l20 20v80a4 4 0 0 1-4 4H66a4 4 0 0 1-4-4V22a4 4 0 0 1 4-4z"
    lines="M118 18v20h20M72 36h28M72 56h38M120 52h8v8h-8zM72 72h30M120 68h8v8h-8zM72 88h36M120 84h8v8h-8z"
    accentLines="M72 112v-9h56v9M86 103v5M100 103v9M114 103v5"
  />
);

function PrintChoices(): ReactElement {
  const { settings, updateSettings } = useExportSettings();
  const hasSurvey = useProjectSelector((data) => listChosenSectionKeys(data).includes('survey'));
  return (
    <>
      {hasSurvey ? (
        <SelectField
          label="Survey actions for"
          options={SURVEY_OWNER_OPTIONS}
          value={settings.surveyOwner}
          onChange={(surveyOwner) => updateSettings({ surveyOwner })}
        />
      ) : null}
      <SectionHeading title="Paper" />
      <SegmentedControl
        label="Paper"
        options={toOptions(PAPER_LABELS)}
        value={settings.paper}
        onChange={(paper) => updateSettings({ paper })}
      />
    </>
  );
}

export function ExportScreen(): ReactElement {
  const project = useProject();
  const openScreen = useOpenProjectScreen();
  const isEmpty = useProjectSelector((data) => listFilledSectionKeys(data).length === 0);
  return (
    <ScrollScreen
      title="Export"
      subtitle={project.name}
      footer={isEmpty ? null : <ExportActions />}
    >
      {isEmpty ? (
        <EmptyState
          drawing={REPORT_DRAWING}
          title="Nothing to export yet"
          message="Each section you fill in can go into a PDF for the shop or the client."
          action={{ label: 'Go to cables', onPress: () => openScreen('cables') }}
        />
      ) : (
        <>
          <SectionChooser />
          <PrintChoices />
          <SectionHeading title="First page" />
          <FirstPageFields />
        </>
      )}
    </ScrollScreen>
  );
}
