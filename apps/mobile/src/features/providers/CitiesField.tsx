import { State } from '@varanda/api';
import {
  type SaveOwnProviderBody,
  saveOwnProviderBodyServesCitiesMax,
} from '@varanda/api/validation';
import { Button, Column, IconButton, Row, Section, Text, useIsLargeText } from '@varanda/ui';
import { type UseFormReturn, useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { z } from 'zod';
import { FormText } from '@/components/form/fields';
import { FormSelect } from '@/components/form/pickers';
import { t } from './messages';

const STATE_OPTIONS = Object.values(State).map((value) => ({ value, label: value }));

type ProfileForm = UseFormReturn<
  z.input<typeof SaveOwnProviderBody>,
  unknown,
  z.output<typeof SaveOwnProviderBody>
>;

/** One row for each city. A new row starts in the state of the row above it. */
export function CitiesField({ form: { control, getValues } }: { form: ProfileForm }) {
  const { fields, append, remove } = useFieldArray({ control, name: 'servesCities' });
  const isLargeText = useIsLargeText();
  const appendCity = () =>
    append({ name: '', state: getValues(`servesCities.${fields.length - 1}.state`) });
  return (
    <Section title={t('cities')}>
      {fields.map(({ id }, index) => (
        <Row key={id} gap="sm" align="flex-start" stack>
          <Column fill>
            <FormText
              control={control}
              name={`servesCities.${index}.name`}
              label={t('city')}
              autoCapitalize="words"
            />
          </Column>
          <Row gap="none" align="flex-start">
            <View style={!isLargeText && styles.state}>
              <FormSelect
                control={control}
                name={`servesCities.${index}.state`}
                label={t('state')}
                options={STATE_OPTIONS}
              />
            </View>
            {fields.length > 1 && (
              <Column>
                {/* An empty label aligns the button with the controls at any font size. */}
                <Text variant="label" aria-hidden>
                  {'\u00a0'}
                </Text>
                <IconButton
                  plain
                  icon="trash-outline"
                  label={t('removeCity', { number: index + 1 })}
                  onPress={() => remove(index)}
                />
              </Column>
            )}
          </Row>
        </Row>
      ))}
      {fields.length < saveOwnProviderBodyServesCitiesMax && (
        <Button compact variant="secondary" icon="add" label={t('addCity')} onPress={appendCity} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ state: { width: 124 } });
