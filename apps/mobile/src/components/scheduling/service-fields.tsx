import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Appointment } from '@salon/core/contract/appointments';
import { MOST_VISIT_SERVICES } from '@salon/core/contract/availability';
import type { CatalogItem } from '@salon/core/contract/catalog';
import { sum } from '@salon/core/money/shares';
import { formatDuration } from '@salon/core/time/display';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip, type Option } from '@/components/ui/chips';
import { OptionSheet, Select } from '@/components/ui/select';
import { Text } from '@/components/ui/text';
import { SwitchRow } from '@/components/ui/toggles';
import { useMoney } from '@/hooks/use-money';
import { nameIn, type CenterOffer } from '@/hooks/use-offer';
import type { ServiceChoice } from './service-choices';

/** A menu this short is also offered as chips, one tap each. */
export const SHORT_MENU = 6;

/** The services of a center, with the guest's usual one first. */
function useServiceOptions(offer: CenterOffer, usualId?: string): Option<string>[] {
  const money = useMoney();
  return [...offer.services]
    .sort((a, b) => Number(b.id === usualId) - Number(a.id === usualId))
    .map(({ id, name, durationMinutes, price }) => ({
      value: id,
      label: name,
      detail: [id === usualId && 'Their usual', formatDuration(durationMinutes ?? 0), money(price)]
        .filter(Boolean)
        .join(' · '),
    }));
}

interface ServiceSheetProps {
  title: string;
  offer: CenterOffer;
  value?: string;
  onPick: (service: CatalogItem) => void;
  onClose: () => void;
}

export function ServiceSheet({ offer, onPick, ...sheet }: ServiceSheetProps): ReactElement {
  return (
    <OptionSheet
      {...sheet}
      options={useServiceOptions(offer)}
      onChange={(serviceId) => {
        const service = offer.services.find(({ id }) => id === serviceId);
        if (service) onPick(service);
      }}
    />
  );
}

interface ServiceFieldsProps {
  offer: CenterOffer;
  usual: Appointment | undefined;
  value: ServiceChoice[];
  onChange: (choices: ServiceChoice[]) => void;
  /** Saving was tried, so what is still open is an error. */
  demanded: boolean;
}

interface ServiceCardProps extends Pick<ServiceFieldsProps, 'offer' | 'usual' | 'demanded'> {
  index: number;
  choice: ServiceChoice;
  onChange: (choice: ServiceChoice) => void;
  onRemove?: () => void;
}

function ServiceCard(props: ServiceCardProps): ReactElement {
  const { offer, usual, demanded, index, choice, onChange, onRemove } = props;
  const services = useServiceOptions(offer, usual?.serviceId);
  const providers = offer.providers.map(({ id, name }) => ({
    value: id,
    label: name,
    detail: id === usual?.providerId ? 'Their usual' : undefined,
  }));
  const service = offer.services.find(({ id }) => id === choice.serviceId);
  const followOn = offer.services.find(({ id }) => id === service?.followOnServiceId);
  const seesAnother = index === 0 && usual && usual.providerId !== choice.providerId;
  const number = index === 0 ? '' : ` ${index + 1}`;
  const pick = (serviceId: string): void => onChange({ ...choice, serviceId });

  return (
    <Card>
      <Select
        label={`Service${number}`}
        options={services}
        value={choice.serviceId}
        onChange={pick}
        hint={services.find(({ value }) => value === choice.serviceId)?.detail}
        error={demanded && !service ? 'Choose a service' : undefined}
      />
      {!service && services.length <= SHORT_MENU && (
        <View className="flex-row flex-wrap gap-2">
          {services.map(({ value, label }) => (
            <Chip key={value} label={label} onPress={() => pick(value)} />
          ))}
        </View>
      )}
      <Select
        label={`Provider${number}`}
        options={providers}
        value={choice.providerId}
        onChange={(providerId) => onChange({ ...choice, providerId })}
        hint={seesAnother ? `Usually sees ${usual.providerName}` : undefined}
        error={demanded && !choice.providerId ? 'Choose a provider' : undefined}
      />
      {service && followOn && (
        <Select
          label={`${followOn.name} with`}
          options={providers}
          value={choice.followOnProviderId ?? choice.providerId}
          onChange={(followOnProviderId) => onChange({ ...choice, followOnProviderId })}
          hint={
            service.gapMinutes > 0
              ? `Follows after ${formatDuration(service.gapMinutes)} of processing, when ${nameIn(offer.providers, choice.providerId ?? '')} is free for another guest.`
              : `Follows ${service.name}.`
          }
        />
      )}
      {index > 0 && (
        <SwitchRow
          label="At the same time"
          hint="Starts with the first service, by another provider"
          value={choice.alongsideAtMinute !== undefined}
          onChange={(on) => onChange({ ...choice, alongsideAtMinute: on ? 0 : undefined })}
        />
      )}
      {onRemove && (
        <Button
          compact
          variant="quiet"
          icon="trash-outline"
          label="Remove"
          spokenLabel={`Remove ${service?.name ?? `service${number}`}`}
          onPress={onRemove}
        />
      )}
    </Card>
  );
}

/** The services of a visit, each with its provider. */
export function ServiceFields({ value, onChange, ...shared }: ServiceFieldsProps): ReactElement {
  const money = useMoney();
  const [adding, setAdding] = useState(false);
  const withId = (id: string | null): CatalogItem[] =>
    shared.offer.services.filter((service) => service.id === id);
  const sold = value
    .flatMap(({ serviceId }) => withId(serviceId))
    .flatMap((service) => [service, ...withId(service.followOnServiceId)]);

  return (
    <>
      {value.map((choice, index) => (
        <ServiceCard
          key={index}
          {...shared}
          index={index}
          choice={choice}
          onChange={(next) => onChange(value.map((each, at) => (at === index ? next : each)))}
          onRemove={
            value.length > 1 ? () => onChange(value.filter((_, at) => at !== index)) : undefined
          }
        />
      ))}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Button
          compact
          variant="tinted"
          icon="add"
          label="Add another service"
          disabled={value.length >= MOST_VISIT_SERVICES}
          onPress={() => setAdding(true)}
        />
        {sold.length > 1 && (
          <Text variant="label">{money(sum(sold.map(({ price }) => price)))} in all</Text>
        )}
      </View>
      {adding && (
        <ServiceSheet
          title="Add another service"
          offer={shared.offer}
          onPick={({ id }) => onChange([...value, { serviceId: id, providerId: null }])}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
