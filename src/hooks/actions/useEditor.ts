import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { useServices, useUi } from '../useRuntime';

import { useAction, type Action, type Outcome } from './useAction';
import { useLeaveGuard, type LeaveGuard } from './useLeaveGuard';

interface EditorOptions<Typed extends FieldValues, Values> {
  /** Turns what was typed into what is saved, or into an error beside each field. */
  schema: z.ZodType<Values, Typed>;
  initial: NoInfer<DefaultValues<Typed>>;
  /** Calls `finish` once the values are stored. After a refusal or a fault the form stays open. */
  save(values: Values, finish: LeaveGuard['leave']): Promise<Outcome>;
  /** Work that may still change the fields, which Save waits for. */
  waitFor?(): Promise<unknown>;
}

export interface Editor<Typed extends FieldValues, Values> {
  form: UseFormReturn<Typed, unknown, Values>;
  save: Action;
  leave: LeaveGuard['leave'];
}

/** A form that validates, saves once however often Save is tapped, and asks before it is lost. */
export function useEditor<Typed extends FieldValues, Values>({
  schema,
  initial,
  save,
  waitFor,
}: EditorOptions<Typed, Values>): Editor<Typed, Values> {
  const { system } = useServices().device;
  const notify = useUi((state) => state.notify);
  const dismissNotice = useUi((state) => state.dismissNotice);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: initial });
  const guard = useLeaveGuard(form.formState.isDirty);

  const finish: LeaveGuard['leave'] = (navigate) => {
    system.signalSuccess();
    guard.leave(navigate);
  };

  const saving = useAction('It could not be saved. What you entered is still here.', async () => {
    dismissNotice();
    await waitFor?.();
    if (guard.hasLeft()) return;
    let outcome: Outcome = undefined;
    const store = async (values: Values): Promise<void> => {
      outcome = await save(values, finish);
    };
    // The field with the error may be off screen.
    await form.handleSubmit(store, () => notify('Not saved yet. Check the marked fields.'))();
    return outcome;
  });

  return { form, save: saving, leave: guard.leave };
}
