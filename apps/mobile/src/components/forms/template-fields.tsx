import type { ReactElement } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { fieldTypes } from '@salon/core/contract/forms';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Choice } from '@/components/ui/chips';
import { FormField } from '@/components/ui/form-field';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { SectionTitle } from '@/components/ui/section-title';
import { TextField } from '@/components/ui/text-field';
import { Checkbox } from '@/components/ui/toggles';
import type { Form } from '@/hooks/use-form';
import type { TemplateValues } from '@/hooks/use-template-form';
import { newId } from '@/lib/ids';
import { typeLabels } from './wording';

const TYPE_OPTIONS = fieldTypes.map((type) => ({ value: type, label: typeLabels[type] }));

export function TemplateFields({ form }: { form: Form<TemplateValues> }): ReactElement {
  const { fields, insert, remove, move } = useFieldArray({ control: form.control, name: 'fields' });
  const { fields: error } = useFormState({ control: form.control, name: 'fields' }).errors;

  function add(): void {
    const place = fields.length - (fields.at(-1)?.type === 'signature' ? 1 : 0);
    insert(place, { key: newId(), label: '', type: 'text', required: false });
  }

  return (
    <>
      <SectionTitle title="Fields" />
      {fields.map(({ id }, index) => {
        const name = `field ${index + 1}`;
        return (
          <Card key={id}>
            <FormField
              form={form}
              name={`fields.${index}.label`}
              as={TextField}
              label={`Label of ${name}`}
            />
            <FormField
              form={form}
              name={`fields.${index}.type`}
              as={Choice}
              fill
              hideLabel
              label={`Type of ${name}`}
              options={TYPE_OPTIONS}
            />
            <View className="flex-row items-center">
              <View className="flex-1">
                <FormField
                  form={form}
                  name={`fields.${index}.required`}
                  as={Checkbox}
                  label="Required"
                />
              </View>
              {index > 0 && (
                <IconButton
                  icon="arrow-up"
                  label={`Move ${name} up`}
                  onPress={() => move(index, index - 1)}
                />
              )}
              <IconButton
                icon="trash-outline"
                label={`Remove ${name}`}
                onPress={() => remove(index)}
              />
            </View>
          </Card>
        );
      })}
      <Notice tone="bad" message={error?.root?.message ?? error?.message} />
      <Button variant="outline" icon="add" label="Add a field" onPress={add} />
    </>
  );
}
