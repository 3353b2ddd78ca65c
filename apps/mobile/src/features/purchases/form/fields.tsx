import { Button, Column, IconButton, Row, Section, Text } from '@varanda/ui';
import { type Control, type FieldValues, useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { type Binding, FormInteger, FormMoney, FormText, useField } from '@/components/form/fields';
import { DateField } from '@/components/form/pickers';
import { tCommon } from '@/i18n/common';
import { formatApiDate, formatDate } from '@/i18n/format';
import { buildTimestamp } from '@/i18n/timeZones';
import { useCondo } from '@/session/AccountProvider';
import { t } from '../messages';
import { MAX_TIER_COUNT } from './schemas';

/** The `control` of a form whose values include those of the server's `CampaignInput`. */
interface CampaignFieldsProps {
  // biome-ignore lint/suspicious/noExplicitAny: Control is invariant, and two forms share these fields.
  control: Control<any, unknown, any>;
}

/** A day and a time in the condo's `timeZone`, bound to one timestamp. */
export function DeadlineFields<Values extends FieldValues>(
  props: Binding<Values> & { timeZone: string },
) {
  const { value, onChange, error } = useField(props);
  const day = formatApiDate(new Date(value), props.timeZone);
  const time = formatDate(value, 'time', props.timeZone);

  function changeDeadline(newDay: string, newTime: string) {
    onChange(buildTimestamp(newDay, newTime, props.timeZone));
  }

  return (
    <Row align="flex-start" stack>
      <Column fill>
        <DateField
          label={t('closingDay')}
          error={error}
          minimumDate={new Date()}
          value={day}
          onChange={(newDay) => changeDeadline(newDay, time)}
        />
      </Column>
      <Column style={styles.time}>
        <DateField
          mode="time"
          label={t('closingTime')}
          value={time}
          onChange={(newTime) => changeDeadline(day, newTime)}
        />
      </Column>
    </Row>
  );
}

export function OfferFields({ control }: CampaignFieldsProps) {
  return (
    <>
      <Row align="flex-start" stack>
        <Column fill>
          <FormMoney control={control} name="unitPriceCents" label={t('unitPrice')} />
        </Column>
        <Column fill>
          <FormInteger control={control} name="minQty" label={t('minQty')} />
        </Column>
      </Row>
      <DeadlineFields control={control} name="deadline" timeZone={useCondo().timeZone} />
    </>
  );
}

export function TierFields({ control }: CampaignFieldsProps) {
  const { fields, append, remove } = useFieldArray({ control, name: 'tiers' });
  return (
    <Section title={t('tiers')}>
      <Text color="textMuted">{t('tiersHint')}</Text>
      {fields.map(({ id }, index) => (
        <Row key={id} gap="sm" align="flex-end">
          <Row gap="sm" align="flex-start" stack fill>
            <Column fill>
              <FormInteger control={control} name={`tiers.${index}.minQty`} label={t('tierQty')} />
            </Column>
            <Column fill>
              <FormMoney
                control={control}
                name={`tiers.${index}.unitPriceCents`}
                label={t('tierPrice')}
              />
            </Column>
          </Row>
          <IconButton
            plain
            icon="trash-outline"
            label={t('removeTier', { number: index + 1 })}
            onPress={() => remove(index)}
          />
        </Row>
      ))}
      {fields.length < MAX_TIER_COUNT && (
        <Button
          compact
          variant="secondary"
          icon="add"
          label={t('addTier')}
          onPress={() => append({ minQty: null, unitPriceCents: 0 }, { shouldFocus: false })}
        />
      )}
    </Section>
  );
}

export function DescriptionFields({ control }: CampaignFieldsProps) {
  return (
    <>
      <FormText
        control={control}
        name="description"
        label={t('description')}
        placeholder={tCommon('optional')}
        multiline
      />
      <FormText
        control={control}
        name="supplier"
        label={t('supplier')}
        placeholder={tCommon('optional')}
        autoCapitalize="words"
      />
      <FormText
        control={control}
        name="unitLabel"
        label={t('unitLabel')}
        placeholder={t('unitLabelPlaceholder')}
        autoCapitalize="none"
      />
    </>
  );
}

const styles = StyleSheet.create({ time: { minWidth: 116 } });
