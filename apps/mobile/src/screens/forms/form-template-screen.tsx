import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { formKinds, type FormTemplate } from '@salon/core/contract/forms';
import { TemplateFields } from '@/components/forms/template-fields';
import { kindLabels, whenDue } from '@/components/forms/wording';
import { NeedsConnection } from '@/components/offline/needs-connection';
import { Card } from '@/components/ui/card';
import { Choice, MultiChoice } from '@/components/ui/chips';
import { FormField } from '@/components/ui/form-field';
import { PendingScreen } from '@/components/ui/pending-screen';
import { SaveBar } from '@/components/ui/save-bar';
import { Screen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { SwitchRow } from '@/components/ui/toggles';
import { useWorkplace } from '@/context/workplace';
import { useWholeCatalog } from '@/hooks/use-catalog-form';
import { useRead } from '@/hooks/use-read';
import { useTemplateForm } from '@/hooks/use-template-form';
import { useAppNavigation, type ScreenProps } from '@/navigation/params';

const KIND_OPTIONS = formKinds.map((kind) => ({ value: kind, label: kindLabels[kind] }));

function TemplateForm({ template }: { template?: FormTemplate }): ReactElement {
  const navigation = useAppNavigation();
  const { center } = useWorkplace();
  const form = useTemplateForm(template, () => {
    showToast('Form saved');
    navigation.goBack();
  });
  const [kind, serviceIds] = useWatch({ control: form.control, name: ['kind', 'serviceIds'] });
  const services = (useWholeCatalog().data?.items ?? []).filter(
    (item) => item.kind === 'service' && (item.active || serviceIds.includes(item.id)),
  );

  return (
    <Screen
      title={template ? 'Edit form' : 'New form'}
      subtitle={whenDue({ kind, serviceIds })}
      unsaved={form.unsaved}
      footer={<SaveBar form={form} />}
    >
      <NeedsConnection />
      <Card>
        {!template && (
          <FormField form={form} name="kind" as={Choice} fill label="Kind" options={KIND_OPTIONS} />
        )}
        <FormField form={form} name="title" as={TextField} label="Title" />
        <FormField
          form={form}
          name="wording"
          as={TextField}
          multiline
          numberOfLines={10}
          label="Wording"
          hint="The guest reads this first. Signed forms keep the wording they had."
        />
        {template && <FormField form={form} name="active" as={SwitchRow} label="In use" />}
      </Card>
      <TemplateFields form={form} />
      {kind === 'consent' && (
        <Card>
          <FormField
            form={form}
            name="serviceIds"
            as={MultiChoice}
            label={`Due with these services at ${center.name}`}
            hint="With none chosen at any center, it is due at every appointment."
            options={services.map(({ id, name }) => ({ value: id, label: name }))}
          />
        </Card>
      )}
    </Screen>
  );
}

export function FormTemplateScreen({ route }: ScreenProps<'FormTemplateForm'>): ReactElement {
  const id = route.params?.templateId;
  const templates = useRead('listFormTemplates', {});
  const template = templates.data?.items.find((each) => each.id === id);
  if (id && !template) return <PendingScreen title="Form" read={templates} />;
  return <TemplateForm key={id} template={template} />;
}
