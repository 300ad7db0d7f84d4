import type { ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  onPress: () => void;
}

/** Subscribes to the submission itself, so that pressing it does not render the form again. */
export function SaveButton<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  const { isSubmitting } = useFormState({ control: props.control });
  return <Button label={t('save')} isLoading={isSubmitting} onPress={props.onPress} />;
}
