import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import type { Medication } from '../../core/medications/medication';
import { MAX_QUANTITY, MIN_QUANTITY, addStock } from '../../core/medications/stock';
import { between } from '../../core/validation';
import { refillMedication } from '../../db/medicationChanges';
import { Button, FormNumber, Sheet, Text, useTypedResolver, useNotices } from '../../design';
import { amountText, useWording } from '../../i18n';
import { useWrite } from '../../runtime';

export function RefillSheet({ medication, onClose }: { medication: Medication; onClose(): void }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const write = useWrite();
  const notices = useNotices();
  const { id, name, doseUnit } = medication;
  const stock = medication.stock ?? 0;
  const inStock = (count: number): string =>
    t('stock.inStock', { amount: amountText(count, doseUnit, wording) });

  const { control, handleSubmit } = useForm<{ quantity: string }, unknown, { quantity: number }>({
    defaultValues: { quantity: '' },
    resolver: useTypedResolver(
      () => z.object({ quantity: between(MIN_QUANTITY, MAX_QUANTITY - stock) }),
      wording,
      (values, read) => ({ quantity: read.number('quantity', values.quantity) }),
    ),
  });

  async function save({ quantity }: { quantity: number }): Promise<void> {
    if (!(await write((db, moment) => refillMedication(db, id, quantity, moment)))) return;
    notices.confirm(t('common.pair', { first: name, second: inStock(addStock(stock, quantity)) }));
    onClose();
  }

  return (
    <Sheet title={t('stock.refillNamed', { name })} onClose={onClose}>
      <Text color="muted">{medication.stock === null ? t('stock.untracked') : inStock(stock)}</Text>
      <FormNumber
        autoFocus
        control={control}
        name="quantity"
        label={t('stock.quantity')}
        unit={doseUnit ? t(`doseUnit.${doseUnit}`) : undefined}
      />
      <Button label={t('stock.addToStock')} onPress={handleSubmit(save)} />
    </Sheet>
  );
}
