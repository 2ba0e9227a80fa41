import moment from 'moment-timezone';
import {type PropsWithChildren, useState} from 'react';
import {FormProvider} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {z} from 'zod';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {FormTextField} from '../../components/form/formFields';
import {useZodForm} from '../../components/form/useZodForm';
import type {IconName} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {Column, Row} from '../../components/layout';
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
import {pinSchema, staffNameSchema} from '../../domain/staffForm';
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
      maxWidth={isWide ? 1140 : 520}>
      <FormProvider {...form}>
        <Row wrap gap="lg" align="flex-start">
          <Column style={styles.column}>
            <SetupCard icon="storefront" title="Store">
              <StoreDetailsFields />
            </SetupCard>
          </Column>
          <Column style={styles.column}>
            <SetupCard icon="time" title="Opening hours">
              <OpeningHoursFields />
            </SetupCard>
          </Column>
          <Column gap="lg" style={styles.column}>
            <SetupCard icon="person" title="You, the manager">
              <FormTextField
                control={form.control}
                name="managerName"
                label="Your name"
                autoCapitalize="words"
                autoComplete="name"
              />
              <PinFields label="PIN" hint="4 to 6 digits" />
            </SetupCard>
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
        </Row>
      </FormProvider>
    </WelcomeScreen>
  );
}

function SetupCard({
  icon,
  title,
  children,
}: PropsWithChildren<{icon: IconName; title: string}>) {
  return (
    <Card gap="lg">
      <Row>
        <IconTile icon={icon} size={36} />
        <Text fill role="heading" variant="heading">
          {title}
        </Text>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  column: {flexGrow: 1, flexShrink: 1, flexBasis: 316},
});
