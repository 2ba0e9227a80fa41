import {type ComponentType, useState} from 'react';
import {Button} from '../../components/Button';
import {Column, ScrollColumn} from '../../components/layout';
import {MainAction} from '../../components/MainAction';
import {Screen} from '../../components/Screen';
import {formatShortDate} from '../../domain/dateLabels';
import {joinDetails} from '../../domain/text';
import {useBusinessDate} from '../../hooks/useBusinessDate';
import {useGutter, useIsWide} from '../../hooks/useIsWide';
import type {ScreenProps} from '../../navigation/routes';
import {DrawerStep} from './components/DrawerStep';
import {LeftoversStep} from './components/LeftoversStep';
import {OrdersStep} from './components/OrdersStep';
import {StaffStep} from './components/StaffStep';
import {StepPicker} from './components/StepPicker';
import {SummaryStep} from './components/SummaryStep';
import {
  type StepName,
  type StepProps,
  useClosingSteps,
} from './useClosingSteps';

const STEP_COMPONENTS: Record<StepName, ComponentType<StepProps>> = {
  Orders: OrdersStep,
  Leftovers: LeftoversStep,
  Drawer: DrawerStep,
  Staff: StaffStep,
  Summary: SummaryStep,
};

export function CloseDayScreen({navigation}: ScreenProps<'CloseDay'>) {
  const gutter = useGutter();
  const flexDirection = useIsWide() ? 'row' : 'column';
  // Fixed at mount, so that a close that runs past midnight stays on its date.
  const [businessDate] = useState(useBusinessDate());
  const {steps, blockingSteps} = useClosingSteps(businessDate);
  const [stepName, setStepName] = useState<StepName>(() => {
    const firstPendingStep = steps.find(step => !step.isDone);
    return firstPendingStep && blockingSteps.length > 0
      ? firstPendingStep.name
      : 'Summary';
  });
  const stepIndex = steps.findIndex(step => step.name === stepName);
  const nextStep = steps.at(stepIndex + 1);
  const Step = STEP_COMPONENTS[stepName];

  return (
    <Screen
      title="Close day"
      subtitle={joinDetails(
        formatShortDate(businessDate),
        `step ${stepIndex + 1} of ${steps.length}`,
      )}
      onBack={navigation.goBack}>
      <Column fill gap="lg" style={{flexDirection, paddingBottom: gutter}}>
        <StepPicker steps={steps} value={stepName} onChange={setStepName} />
        <Column fill gap="md">
          <ScrollColumn key={stepName} gap="md">
            <Step
              businessDate={businessDate}
              blockingSteps={blockingSteps}
              onSelectStep={setStepName}
            />
          </ScrollColumn>
          <MainAction>
            {nextStep ? (
              <Button
                size="large"
                variant={
                  blockingSteps.includes(steps[stepIndex])
                    ? 'secondary'
                    : 'primary'
                }
                label={`Next: ${nextStep.name}`}
                onPress={() => setStepName(nextStep.name)}
              />
            ) : (
              <Button
                size="large"
                variant={blockingSteps.length > 0 ? 'secondary' : 'primary'}
                label={blockingSteps.length > 0 ? 'Finish later' : 'Finish'}
                onPress={navigation.goBack}
              />
            )}
          </MainAction>
        </Column>
      </Column>
    </Screen>
  );
}
