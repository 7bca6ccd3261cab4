import {
  type FormikErrors,
  type FormikHelpers,
  type FormikValues,
  getIn,
  setIn,
  useFormik,
} from 'formik';
import type { z } from 'zod';

interface FormOptions<Values, Output> {
  initialValues: NoInfer<Values>;
  schema: z.ZodType<Output, Values>;
  /** Receives the schema's output. Report a failure through the mutation's state. */
  onSubmit: (output: Output, helpers: FormikHelpers<Values>) => void;
}

const collectErrors = <Values>(issues: z.core.$ZodIssue[]) =>
  // Reducing from the right leaves the first message of each field.
  issues.reduceRight<FormikErrors<Values>>(
    (errors, issue) => setIn(errors, issue.path.join('.'), issue.message),
    {},
  );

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

  return { ...formik, bindField };
};
