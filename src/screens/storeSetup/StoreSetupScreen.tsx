import moment from 'moment-timezone';
import {useState} from 'react';
import {FormProvider} from 'react-hook-form';
import {z} from 'zod';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {FormTextField} from '../../components/form/formFields';
import {useZodForm} from '../../components/form/useZodForm';
import {Column, Grid} from '../../components/layout';
import {DISCARD_EDITS, useConfirm} from '../../components/overlays/useConfirm';
import {
  PIN_MATCH_REFINEMENT,
  PinFields,
} from '../../components/staff/PinFields';
import {OpeningHoursFields} from '../../components/store/OpeningHoursFields';
import {StoreDetailsFields} from '../../components/store/StoreDetailsFields';
import {Text} from '../../components/Text';
import {WelcomeScreen} from '../../components/WelcomeScreen';
import {createId} from '../../domain/ids';
import {DEFAULT_OPENING_HOURS} from '../../domain/openingHours';
import {hashPin} from '../../domain/pin';
import {pinSchema, staffNameSchema} from '../../domain/staff';
import {
  DEFAULT_STORE_SETTINGS,
  openingHoursSchema,
  storeDetailsSchema,
} from '../../domain/storeSettings';
import {setUpStore, signOut} from '../../features/session/thunks';
import {useAppDispatch} from '../../hooks/redux';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useIsWide} from '../../hooks/useIsWide';
import {isRefusal} from '../../services/errors';

const setupSchema = z
  .object({
    ...storeDetailsSchema.shape,
    ...openingHoursSchema.shape,
    managerName: staffNameSchema,
    pin: pinSchema,
    repeatedPin: z.string(),
  })
  .refine(...PIN_MATCH_REFINEMENT);

export function StoreSetupScreen() {
  const dispatch = useAppDispatch();
  const isWide = useIsWide();
  const confirm = useConfirm();
  const {isRunning, runAction} = useAsyncAction('The store was not created');
  // Fixed across attempts, so that a retry after a lost response names the same records.
  const [ids] = useState(() => ({store: createId(), manager: createId()}));
  const form = useZodForm(setupSchema, {
    name: '',
    taxRatePct: '',
    currency: 'USD',
    timeZone: moment.tz.guess(),
    openingHours: DEFAULT_OPENING_HOURS,
    managerName: '',
    pin: '',
    repeatedPin: '',
  });

  const submitForm = form.handleSubmit(
    ({name, taxRatePct, currency, timeZone, openingHours, managerName, pin}) =>
      dispatch(
        setUpStore({
          store: {
            ...DEFAULT_STORE_SETTINGS,
            id: ids.store,
            name,
            taxRatePct,
            currency,
            timeZone,
            openingHours,
          },
          manager: {
            id: ids.manager,
            displayName: managerName,
            pinHash: hashPin(pin),
          },
        }),
      ),
  );

  async function createStore(): Promise<void> {
    try {
      await submitForm();
    } catch (error) {
      // No retry can succeed without a new session.
      if (isRefusal(error, 401)) {
        await dispatch(signOut());
      }
      throw error;
    }
  }

  const {isDirty} = form.formState;
  async function leaveSetup(): Promise<void> {
    if (!isDirty || (await confirm(DISCARD_EDITS))) {
      await dispatch(signOut());
    }
  }

  return (
    <WelcomeScreen
      title="Set up your store"
      subtitle="You can change all of this later in Admin."
      maxWidth={isWide ? 960 : 520}>
      <FormProvider {...form}>
        <Grid columnCount={isWide ? 2 : 1} gap="lg">
          <Column gap="lg">
            <Card gap="lg">
              <Text role="heading" variant="heading">
                Store
              </Text>
              <StoreDetailsFields />
            </Card>
            <Card gap="lg">
              <Text role="heading" variant="heading">
                You, the manager
              </Text>
              <FormTextField
                control={form.control}
                name="managerName"
                label="Your name"
                autoCapitalize="words"
                autoComplete="name"
              />
              <PinFields label="PIN" hint="4 to 6 digits" />
            </Card>
          </Column>
          <Column gap="lg">
            <Card gap="lg">
              <Text role="heading" variant="heading">
                Opening hours
              </Text>
              <OpeningHoursFields />
            </Card>
            <Button
              size="large"
              label="Create store"
              busy={isRunning}
              onPress={() => runAction(createStore)}
            />
            <Button
              variant="plain"
              label="Sign out"
              disabled={isRunning}
              onPress={leaveSetup}
            />
          </Column>
        </Grid>
      </FormProvider>
    </WelcomeScreen>
  );
}
