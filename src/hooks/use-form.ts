import {
  type FormikErrors,
  type FormikHelpers,
  type FormikValues,
  getIn,
  setIn,
  useFormik,
} from 'formik';
import type { z } from 'zod';

import type { ErrorCode } from '@/api/types.gen';
import { getApiError, getErrorMessage } from '@/helpers/api-error';

interface FormOptions<Values, Output> {
  initialValues: NoInfer<Values>;
  schema: z.ZodType<Output, Values>;
  /** Receives the schema's output. The form is submitting until a returned promise settles. */
  onSubmit: (output: Output, helpers: FormikHelpers<Values>) => unknown;
}

const collectErrors = <Values>(issues: z.core.$ZodIssue[]) =>
  // Reducing from the right leaves the first message of each field.
  issues.reduceRight<FormikErrors<Values>>(
    (errors, issue) => setIn(errors, issue.path.join('.'), issue.message),
    {},
  );

/** Shows a failed request beside the field that its error code names, or else as the form's `submitError`. */
export const reportSubmitError = <Values>(
  helpers: FormikHelpers<Values>,
  error: unknown,
  fieldsByErrorCode: Partial<Record<ErrorCode, string>>,
) => {
  const errorCode = getApiError(error)?.code;
  const fieldName = errorCode && fieldsByErrorCode[errorCode];
  if (fieldName) {
    helpers.setFieldError(fieldName, getErrorMessage(error));
  } else {
    helpers.setStatus(getErrorMessage(error));
  }
};

/** Formik with a zod schema. Spread `bindField(name)` on a TextField. */
export const useForm = <Values extends FormikValues, Output>({
  initialValues,
  schema,
  onSubmit,
}: FormOptions<Values, Output>) => {
  const formik = useFormik<Values>({
    initialValues,
    validate: (values) =>
      collectErrors<Values>(schema.safeParse(values).error?.issues ?? []),
    onSubmit: async (values, helpers) =>
      onSubmit(schema.parse(values), helpers),
  });

  const bindField = (name: string) => ({
    value: getIn(formik.values, name) as string,
    error:
      formik.submitCount > 0
        ? (getIn(formik.errors, name) as string | undefined)
        : undefined,
    onChangeText: (text: string) => void formik.setFieldValue(name, text),
  });

  const handleSubmit = () => {
    if (formik.isSubmitting) return;
    formik.setStatus(undefined);
    formik.handleSubmit();
  };

  return {
    ...formik,
    bindField,
    handleSubmit,
    submitError: formik.status as string | undefined,
  };
};
