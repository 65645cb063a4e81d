import { useFieldArray } from 'react-hook-form';
import { MAX_NOZZLES } from '../../../validation/forms';
import { Button } from '../../components/common/Button';
import { Card, CardHeading } from '../../components/common/Card';
import { Column } from '../../components/common/Layout';
import { Text } from '../../components/common/Text';
import { TextField } from '../../components/forms/Field';
import { FieldPair } from '../../components/forms/FieldPair';

export const blankNozzle = (number) => ({ number, grade: '', unitPrice: '' });

export function NozzleFields({ form, currency }) {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'nozzles' });

  function add() {
    const taken = form.getValues('nozzles').map(({ number }) => Number(number));
    let number = 1;
    while (taken.includes(number)) number += 1;
    append(blankNozzle(number), { focusName: `nozzles.${fields.length}.grade` });
  }

  return (
    <>
      <Column>
        <CardHeading title="Nozzles" />
        <Text type="caption" tone="muted">
          A price here does not reprice the pump. It is shown only until the nozzle’s first sale.
        </Text>
      </Column>
      {fields.map(({ id }, index) => (
        <Card key={id} testID="nozzle">
          <TextField form={form} name={`nozzles.${index}.grade`} label="Grade" />
          <FieldPair>
            <TextField form={form} name={`nozzles.${index}.number`} label="Nozzle number" inputMode="numeric" />
            <TextField
              form={form}
              name={`nozzles.${index}.unitPrice`}
              label={`Price (${currency}/L)`}
              inputMode="decimal"
            />
          </FieldPair>
          <Button kind="link" tone="red" icon="minus-circle" title="Remove nozzle" onPress={() => remove(index)} />
        </Card>
      ))}
      {fields.length < MAX_NOZZLES && <Button kind="tinted" icon="plus" title="Add nozzle" onPress={add} />}
    </>
  );
}
