import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { catalogKinds, type CatalogItem } from '@salon/core/contract/catalog';
import { NeedsConnection } from '@/components/offline/needs-connection';
import { Card } from '@/components/ui/card';
import { Choice } from '@/components/ui/chips';
import { FormField } from '@/components/ui/form-field';
import { MoneyField } from '@/components/ui/number-fields';
import { PendingScreen } from '@/components/ui/pending-screen';
import { SaveBar } from '@/components/ui/save-bar';
import { Screen } from '@/components/ui/screen';
import { Select } from '@/components/ui/select';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { SwitchRow } from '@/components/ui/toggles';
import { kindLooks } from '@/components/checkout/catalog-kinds';
import { useWorkplace } from '@/context/workplace';
import { useCatalogForm, useWholeCatalog, type CatalogFormValues } from '@/hooks/use-catalog-form';
import type { Form } from '@/hooks/use-form';
import { useAppNavigation, type ScreenProps } from '@/navigation/params';

const KIND_OPTIONS = catalogKinds.map((kind) => ({ value: kind, label: kindLooks[kind].label }));

function ServiceFields({
  form,
  item,
}: {
  form: Form<CatalogFormValues>;
  item?: CatalogItem;
}): ReactElement {
  const followOnId = useWatch({ control: form.control, name: 'followOnServiceId' });
  const others = (useWholeCatalog().data?.items ?? []).filter(
    ({ id, kind, active }) =>
      kind === 'service' && id !== item?.id && (active || id === followOnId),
  );
  return (
    <>
      <FormField
        form={form}
        name="durationMinutes"
        as={TextField}
        kind="count"
        label="Duration"
        suffix="minutes"
      />
      <FormField
        form={form}
        name="followOnServiceId"
        as={Select}
        label="Follow-on service"
        hint="Booked along with this one, such as a finish after color."
        options={[
          { value: null, label: 'None' },
          ...others.map(({ id, name }) => ({ value: id, label: name })),
        ]}
      />
      {followOnId !== null && (
        <FormField
          form={form}
          name="gapMinutes"
          as={TextField}
          kind="count"
          label="Processing gap"
          suffix="minutes"
          hint="The provider is free for other guests meanwhile."
        />
      )}
    </>
  );
}

function CatalogItemForm({ item }: { item?: CatalogItem }): ReactElement {
  const navigation = useAppNavigation();
  const { business, center } = useWorkplace();
  const form = useCatalogForm(item, () => {
    showToast('Catalog updated');
    navigation.goBack();
  });
  const kind = useWatch({ control: form.control, name: 'kind' });

  return (
    <Screen
      title={`${item ? 'Edit' : 'New'} ${kind}`}
      subtitle={center.name}
      unsaved={form.unsaved}
      footer={<SaveBar form={form} />}
    >
      <NeedsConnection />
      <Card>
        {!item && (
          <FormField form={form} name="kind" as={Choice} fill label="Kind" options={KIND_OPTIONS} />
        )}
        <FormField form={form} name="name" as={TextField} label="Name" />
        <FormField
          form={form}
          name="price"
          as={MoneyField}
          label="Price"
          currency={business.currency}
        />
        {kind === 'service' && <ServiceFields form={form} item={item} />}
        {kind === 'membership' && (
          <FormField
            form={form}
            name="termMonths"
            as={TextField}
            kind="count"
            label="Term"
            suffix="months"
            hint="Left empty, it runs until it is cancelled."
          />
        )}
      </Card>
      {item && (
        <Card>
          <FormField
            form={form}
            name="active"
            as={SwitchRow}
            label="On sale"
            hint="Turn it off to archive it. Past bookings and invoices keep it."
          />
        </Card>
      )}
    </Screen>
  );
}

export function CatalogItemFormScreen({ route }: ScreenProps<'CatalogItemForm'>): ReactElement {
  const id = route.params?.itemId;
  const catalog = useWholeCatalog();
  const item = catalog.data?.items.find((entry) => entry.id === id);
  if (id && !item) return <PendingScreen title="Catalog item" read={catalog} />;
  return <CatalogItemForm key={id} item={item} />;
}
