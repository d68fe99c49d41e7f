import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type Path,
  type PathValue,
  type UseFormReturn,
} from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { z } from 'zod';

import type { ApiError } from '../../core/api/ApiError';
import type { ApiClient } from '../../core/api/createApiClient';
import type { CacheWriter } from '../../core/cache/cache.store';
import { useApiMutation } from '../../core/cache/useApiMutation';
import { hasStockConflict, mergeStoreValues, pickChangedValues } from './formChanges';
import type { PriceAndStockValues } from './priceAndStockForm.schema';
import type { StockLevel } from './products.schema';

/** The fields that can show the store's refusal beside their input. */
const TEXT_FIELD_NAMES = ['name', 'regularPrice', 'salePrice', 'sku', 'stockQuantity'];

/** `Baseline` is the record that the edits apply to, and is null for a record that is being created. */
interface RecordFormOptions<Baseline, Saved, Values, Update> {
  /** A later value replaces the baseline only while nothing is edited. */
  storedRecord: Baseline;
  recordSchema: z.ZodType<Saved>;
  getValues: (record: Baseline) => Values;
  createSchema: (record: Baseline) => z.ZodType<Update, Values>;
  send: (client: ApiClient, record: Baseline, update: Update, key: string) => Promise<Saved>;
  updateCache: (cache: CacheWriter, record: Saved) => void;
}

export interface RecordForm<Baseline, Values extends PriceAndStockValues, Update> {
  form: UseFormReturn<Values, unknown, Update>;
  record: Baseline;
  /** Validates, runs `prepare`, and saves unless that resolves to false. Resolves to true once saved. */
  submit: (prepare?: () => Promise<boolean>) => Promise<boolean>;
  /** The failure of the latest save, unless the fields or `conflictingLevel` explain it. */
  error: ApiError | null;
  /** The store's stock, when it has changed under an edited quantity. */
  conflictingLevel: StockLevel | null;
  clearError: () => void;
}

/** A form over a product or a variation that saves only the edited fields and never loses an edit. */
export function useRecordForm<
  Baseline,
  Saved extends Baseline & StockLevel,
  Values extends PriceAndStockValues,
  Update extends object,
>({
  storedRecord,
  recordSchema,
  getValues,
  createSchema,
  send,
  updateCache,
}: RecordFormOptions<Baseline, Saved, Values, Update>): RecordForm<Baseline, Values, Update> {
  const [record, setRecord] = useState(storedRecord);
  const [conflictingLevel, setConflictingLevel] = useState<StockLevel | null>(null);
  const form = useForm<Values, unknown, Update>({
    defaultValues: getValues(record) as DefaultValues<Values>,
    resolver: zodResolver(createSchema(record)),
  });
  const mutation = useApiMutation({
    send: (client, input: { baseline: Baseline; update: Update }, idempotencyKey) =>
      send(client, input.baseline, input.update, idempotencyKey),
    updateCache,
  });
  /** The edits of each failed save. The store may have applied one that the owner has since undone. */
  const sentChanges = useRef<Partial<Values>[]>([]);
  const isSubmitting = useRef(false);

  /** Makes `storeRecord` the baseline. Fields that the owner has not edited take its values. */
  function rebaseForm(storeRecord: Baseline): void {
    const storeValues = getValues(storeRecord);
    const values = mergeStoreValues(form.getValues(), storeValues, sentChanges.current);
    sentChanges.current = [];
    setRecord(storeRecord);
    form.reset(storeValues, { keepValues: true, keepDirty: true });
    for (const [name, value] of Object.entries(values)) {
      form.setValue(name as Path<Values>, value as PathValue<Values, Path<Values>>);
    }
  }

  // The form opens on a cached record. Saving its outdated gallery would remove newer photos.
  const rebaseUneditedForm = useEffectEvent(() => {
    const isEdited = form.formState.isDirty || sentChanges.current.length > 0;
    if (storedRecord !== record && !isEdited) rebaseForm(storedRecord);
  });
  useEffect(() => rebaseUneditedForm(), [storedRecord]);

  function showFieldErrors(fieldErrors: Record<string, string>): void {
    const entries = Object.entries(fieldErrors).filter(([name]) => TEXT_FIELD_NAMES.includes(name));
    entries.forEach(([name, message], index) =>
      form.setError(name as Path<Values>, { message }, { shouldFocus: index === 0 }),
    );
  }

  async function saveChanges(baseline: Baseline): Promise<boolean> {
    const update = createSchema(baseline).safeParse(form.getValues()).data;
    if (update === undefined) return false;
    if (Object.keys(update).length === 0 && sentChanges.current.length === 0) return true;

    sentChanges.current.push(pickChangedValues(form.getValues(), getValues(baseline)));
    const outcome = await mutation.mutate({ baseline, update });
    if (outcome.status === 'failed') return recoverFromError(outcome.error, baseline);
    return outcome.status === 'succeeded';
  }

  async function recoverFromError(
    { kind, details }: ApiError,
    baseline: Baseline,
  ): Promise<boolean> {
    const storeRecord = recordSchema.safeParse(details.currentRecord).data;
    if (storeRecord === undefined) {
      showFieldErrors(details.fieldErrors ?? {});
      return false;
    }

    const isConflict =
      kind === 'conflict' ||
      hasStockConflict(getValues(baseline), sentChanges.current, getValues(storeRecord));
    rebaseForm(storeRecord);
    if (isConflict) {
      mutation.clearError();
      setConflictingLevel(storeRecord);
      return false;
    }
    // An earlier attempt created or changed the record, so the remaining edits update that result.
    return saveChanges(storeRecord);
  }

  function clearError(): void {
    mutation.clearError();
    setConflictingLevel(null);
  }

  async function submit(prepare?: () => Promise<boolean>): Promise<boolean> {
    if (isSubmitting.current) return false;
    isSubmitting.current = true;
    clearError();
    let isSaved = false;
    await form.handleSubmit(async () => {
      Keyboard.dismiss();
      if (prepare === undefined || (await prepare())) isSaved = await saveChanges(record);
    })();
    isSubmitting.current = false;
    return isSaved;
  }

  const refusedFieldNames = Object.keys(mutation.error?.details.fieldErrors ?? {});
  const isShownOnFields =
    refusedFieldNames.length > 0 &&
    refusedFieldNames.every(name => TEXT_FIELD_NAMES.includes(name));

  return {
    form,
    record,
    submit,
    error: isShownOnFields ? null : mutation.error,
    conflictingLevel,
    clearError,
  };
}
