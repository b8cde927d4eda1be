import { validationCodeSchema } from '@homeward/contracts/common';
import { type FieldMetaProps, useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useServices } from '../../services/services';

export interface Field<Value> {
  value: Value;
  /** The translated error. It appears after the first attempt to submit. */
  error?: string;
  onChange: (value: Value) => void;
}

export interface FormStatus {
  isDirty: boolean;
  isSubmitting: boolean;
  submitCount: number;
  /** True after an attempt to submit, while a field is invalid. */
  hasFieldErrors: boolean;
  /** The rejection of the last `onSubmit`. The values are kept. */
  submitError: unknown;
  submitForm: () => void;
}

/** What a group of fields needs. A form with more values is assignable to it. */
export interface FormFields<Values> {
  fields: { [Name in keyof Values]: Field<Values[Name]> };
}

export interface Form<Values> extends FormStatus, FormFields<Values> {
  values: Values;
  setValues: (changes: Partial<Values>) => void;
}

interface FormOptions<Values, Output> {
  /** Built from the contracts' schemas, so that the form and the server apply the same rules. */
  schema: z.ZodType<Output, Values>;
  initialValues: NoInfer<Values>;
  onSubmit: (output: Output) => Promise<unknown>;
}

export function useForm<Values extends object, Output>(
  options: FormOptions<Values, Output>,
): Form<Values> {
  const { schema, initialValues, onSubmit } = options;
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [submitError, setSubmitError] = useState<unknown>(null);

  const formik = useFormik({
    initialValues,
    validate(values) {
      const errors: Record<string, string> = {};
      for (const issue of schema.safeParse(values).error?.issues ?? []) {
        errors[String(issue.path[0])] ??= issue.message;
      }
      return errors;
    },
    async onSubmit(values, helpers) {
      setSubmitError(null);
      try {
        await onSubmit(schema.parse(values));
        helpers.resetForm({ values });
      } catch (error) {
        haptics.playFeedback('error');
        setSubmitError(error);
      }
    },
  });

  function createField(name: string): Field<unknown> {
    const fieldMeta: FieldMetaProps<unknown> = formik.getFieldMeta(name);
    const { value, error } = fieldMeta;
    const isErrorVisible = error !== undefined && formik.submitCount > 0;
    return {
      value,
      error: isErrorVisible
        ? t(`validation.${validationCodeSchema.catch('required').parse(error)}`)
        : undefined,
      onChange: (newValue) => void formik.setFieldValue(name, newValue),
    };
  }

  return {
    values: formik.values,
    isDirty: formik.dirty,
    isSubmitting: formik.isSubmitting,
    submitCount: formik.submitCount,
    hasFieldErrors: formik.submitCount > 0 && !formik.isValid,
    submitError,
    submitForm() {
      if (!formik.isSubmitting) void formik.submitForm();
    },
    // TypeScript cannot relate each key to its value type through Object.fromEntries.
    fields: Object.fromEntries(
      Object.keys(initialValues).map((name) => [name, createField(name)]),
    ) as Form<Values>['fields'],
    setValues: (changes) => void formik.setValues({ ...formik.values, ...changes }),
  };
}
