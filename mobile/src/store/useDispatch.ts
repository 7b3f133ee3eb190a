import { convertToUkTime, runAction, type Action, type ActionResult, type PlanLimit } from '@locumfolio/domain';
import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useCallback } from 'react';
import { get as getAtPath, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { v4 as createId } from 'uuid';
import { useServices } from '../services/ServicesContext';
import { useFeedback } from '../ui';
import { useAccount } from './hooks';

type Dispatch = <Input, Value, FormValues extends FieldValues>(
  action: Action<Input, Value>,
  input: Input,
  form?: Pick<UseFormReturn<FormValues>, 'getValues' | 'setError'>,
) => Promise<ActionResult<Value>>;

/** Returns a function that opens the paywall and resolves once the user has left it. */
function useShowPaywall(): (limit: PlanLimit) => Promise<void> {
  const navigation = use(NavigationContainerRefContext);
  return useCallback(
    limit =>
      new Promise(resolve => {
        if (!navigation) throw new Error('The paywall requires a NavigationContainer');
        navigation.navigate('Paywall', { limit });
        const unsubscribe = navigation.addListener('state', () => {
          if (navigation.getRootState()?.routes.some(route => route.name === 'Paywall')) return;
          unsubscribe();
          resolve();
        });
      }),
    [navigation],
  );
}

function isFormField<FormValues extends FieldValues>(
  values: FormValues,
  field: string,
): field is FieldPath<FormValues> {
  return getAtPath(values, field) !== undefined;
}

/**
 * Returns the one path for every edit. It saves an action's changes locally and reports any failure to the user:
 * beside its field in `form`, or as a toast. At a plan limit it opens the paywall, and saves after an upgrade.
 */
export function useDispatch(): Dispatch {
  const { engine } = useAccount();
  const { clock } = useServices();
  const { showToast } = useFeedback();
  const showPaywall = useShowPaywall();

  return useCallback<Dispatch>(
    async (action, input, form) => {
      function commitAction() {
        const now = clock.now();
        const context = { now, today: convertToUkTime(now).date, createId: () => createId() };
        return engine.commitAction(data => runAction(action, data, input, context));
      }

      let result = await commitAction();
      if (!result.ok && result.error.kind === 'limitReached') {
        await showPaywall(result.error.limit);
        result = await commitAction();
      }
      if (result.ok) return result;

      const { error } = result;
      if (error.kind === 'invalidInput' && form && isFormField(form.getValues(), error.field)) {
        form.setError(error.field, { message: error.message }, { shouldFocus: true });
      } else {
        showToast({ message: error.message, tone: error.kind === 'limitReached' ? 'neutral' : 'danger' });
      }
      return result;
    },
    [clock, engine, showPaywall, showToast],
  );
}
