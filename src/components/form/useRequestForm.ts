import {useState} from 'react';
import type {FieldPath, FieldValues, UseFormReturn} from 'react-hook-form';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {RefusalError} from '../../services/errors';

const FIELD_NAMES_BY_ERROR_CODE: Partial<Record<string, string>> = {
  wrong_code: 'code',
  wrong_password: 'password',
  weak_password: 'password',
};

interface RequestForm {
  isRunning: boolean;
  /** The message of the last refusal, unless it is shown at a field. */
  refusal: string | null;
  submitForm(): Promise<void>;
}

/** Submits `form` to the server. A failure other than a refusal is a toast titled `failureTitle`. */
export function useRequestForm<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  failureTitle: string,
  sendRequest: (values: Output) => Promise<void>,
): RequestForm {
  const {isRunning, runAction} = useAsyncAction(failureTitle);
  const [refusal, setRefusal] = useState<string | null>(null);

  function showRefusal({code, message}: RefusalError): void {
    const fieldName = FIELD_NAMES_BY_ERROR_CODE[code];
    if (fieldName && fieldName in form.getValues()) {
      form.setError(fieldName as FieldPath<Values>, {message});
    } else {
      setRefusal(message);
    }
  }

  const validateAndSend = form.handleSubmit(async values => {
    setRefusal(null);
    try {
      await sendRequest(values);
    } catch (error) {
      if (!(error instanceof RefusalError)) {
        throw error;
      }
      showRefusal(error);
    }
  });

  return {isRunning, refusal, submitForm: () => runAction(validateAndSend)};
}
