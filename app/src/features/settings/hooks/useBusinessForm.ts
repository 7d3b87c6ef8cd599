import { useNavigation } from '@react-navigation/native';
import {
  businessPatchSchema,
  checkBusinessPatch,
  pick,
  validate,
  type BusinessPatch,
} from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useBusiness, useWrites } from '../../../services/workspace';
import { useToast } from '../../../shared/components';
import { useAsOpened, useForm, useLeaveGuard } from '../../../shared/forms';

/** A screen's form for some of the business's fields. */
export function useBusinessForm<Name extends keyof BusinessPatch>(...names: Name[]) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const writes = useWrites();
  const business = useAsOpened(useBusiness());

  const form = useForm({
    // An admin sees every field.
    initial: pick(business as Required<BusinessPatch>, names),
    check(values) {
      const patch = validate(businessPatchSchema, values);
      checkBusinessPatch(business, patch);
      return patch;
    },
    save: patch => writes.update('businesses', business, patch),
    onSaved() {
      toast(t('common.saved'));
      navigation.goBack();
    },
  });
  useLeaveGuard(form);
  return form;
}
