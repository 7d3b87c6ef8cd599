import { checkBusinessPatch, EXPENSE_CATEGORIES, field, validate } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useBusiness, useCollection, useWrites } from '../../../services/workspace';
import {
  Badge,
  Button,
  IconButton,
  ListRow,
  Row,
  Section,
  Stack,
  TextField,
} from '../../../shared/components';
import { FormError, useForm } from '../../../shared/forms';
import { useAction } from '../../../shared/hooks/useAction';
import { RecordScreen } from '../../../shared/navigation';

const categorySchema = z.object({ name: field.name });

export function ExpenseCategoriesScreen() {
  const { t } = useTranslation();
  const business = useBusiness();
  const writes = useWrites();
  const expenses = useCollection('expenses');
  const own = business.expenseCategories;

  function store(expenseCategories: string[]) {
    checkBusinessPatch(business, { expenseCategories });
    return writes.update('businesses', business, { expenseCategories });
  }
  const remove = useAction((name: string) => store(own.filter(other => other !== name)));
  const form = useForm({
    initial: { name: '' },
    check: values => validate(categorySchema, values),
    save: ({ name }) => store([...own, name]),
  });
  const add = () => form.submitThen(() => form.set('name', ''));

  return (
    <RecordScreen width="narrow" title={t('settings.categories.title')}>
      <Section icon="pricetags-outline" title={t('settings.categories.own')} gap="sm">
        {own.map(name => {
          const count = expenses.where('category', name).length;
          return (
            <ListRow
              key={name}
              title={name}
              subtitle={t('settings.categories.used', { count })}
              action={
                count === 0 && (
                  <IconButton
                    icon="trash-outline"
                    variant="muted"
                    label={t('settings.categories.remove', { name })}
                    onPress={() => remove.run(name)}
                  />
                )
              }
            />
          );
        })}
        <Row align="start">
          <Stack grow>
            <TextField
              {...form.field('name')}
              label={t('settings.categories.new')}
              onSubmit={add}
            />
          </Stack>
          <Button variant="tinted" label={t('common.add')} busy={form.busy} onPress={add} />
        </Row>
        <FormError form={form} />
      </Section>
      <Section icon="lock-closed-outline" title={t('settings.categories.builtIn')}>
        <Row wrap>
          {EXPENSE_CATEGORIES.map(category => (
            <Badge key={category} label={t(`expenses.categories.${category}`)} />
          ))}
        </Row>
      </Section>
    </RecordScreen>
  );
}
