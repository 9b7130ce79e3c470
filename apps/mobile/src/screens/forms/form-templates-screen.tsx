import type { ReactElement } from 'react';
import { kindLabels, whenDue } from '@/components/forms/wording';
import { AddButton } from '@/components/ui/add-button';
import { Badge } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import { LoadState } from '@/components/ui/load-state';
import { Screen } from '@/components/ui/screen';
import { useRead } from '@/hooks/use-read';
import type { ScreenProps } from '@/navigation/params';

export function FormTemplatesScreen({ navigation }: ScreenProps<'FormTemplates'>): ReactElement {
  const templates = useRead('listFormTemplates', {});
  return (
    <Screen
      title="Forms"
      floating={
        <AddButton label="New form" onPress={() => navigation.navigate('FormTemplateForm')} />
      }
    >
      <LoadState read={templates}>
        {({ items }) =>
          items.map((template) => (
            <ListRow
              key={template.id}
              icon="clipboard-outline"
              title={template.title}
              subtitle={`${kindLabels[template.kind]} · ${whenDue(template)}`}
              badge={!template.active && <Badge label="Not in use" icon="archive" />}
              onPress={() => navigation.navigate('FormTemplateForm', { templateId: template.id })}
            />
          ))
        }
      </LoadState>
    </Screen>
  );
}
