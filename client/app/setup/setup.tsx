import { regionIn } from '@roundbrush/core/business/regions';
import { weekProblem } from '@roundbrush/core/business/week-hours';
import { profileFields } from '@roundbrush/core/records/schemas';
import { useEffect, useState } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { AddressField } from '@/components/address/address-field';
import { BufferField } from '@/components/business/buffer-field';
import { BusinessFields } from '@/components/business/business-fields';
import { HoursEditor } from '@/components/business/hours-editor';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { Intro } from '@/components/intro';
import { Row } from '@/components/layout';
import { Screen, ScrollBody } from '@/components/screen';
import { useSetup } from '@/hooks/business/use-setup';
import { useSignOut } from '@/hooks/business/use-sign-out';
import { useMapInfoKeeper } from '@/hooks/use-map-info';
import { useStyles } from './setup-styles';

const steps = [
  {
    title: 'Your business',
    text: 'Three short steps, and all of it can be changed later.',
  },
  { title: 'Your home base', text: 'Each day’s driving is counted from here.' },
  {
    title: 'Your working week',
    text: 'Free times are offered within these hours.',
  },
] as const;

export function Setup() {
  const styles = useStyles();
  const { draft, change, locateHome, finish } = useSetup();
  const signOut = useSignOut();
  const [step, setStep] = useState(0);
  const [refusedStep, setRefusedStep] = useState<number>();
  const last = step === steps.length - 1;
  useMapInfoKeeper();

  const problem = [
    profileFields.shape.name.safeParse(draft.name).error?.issues[0]?.message,
    draft.home.address?.trim()
      ? null
      : 'Enter the address that you set out from',
    weekProblem(draft.week),
  ][step];
  const error = (refusedStep === step && problem) || undefined;

  async function goOn() {
    if (problem) return setRefusedStep(step);
    if (last) await finish();
    else if (step !== 1 || (await locateHome())) setStep(step + 1);
  }

  // Android's Back button would otherwise close the app, and lose the answers.
  useEffect(() => {
    if (step === 0 || Platform.OS !== 'android') return;
    return BackHandler.addEventListener('hardwareBackPress', () => {
      setStep(step - 1);
      return true;
    }).remove;
  }, [step]);

  return (
    <Screen
      title={`Setup · step ${step + 1} of ${steps.length}`}
      onBack={step > 0 ? () => setStep(step - 1) : null}
      scroll={false}
      header={
        <Row gap={6} style={styles.dots}>
          {steps.map(({ title }, index) => (
            <View
              key={title}
              style={[
                styles.dot,
                index <= step && styles.reached,
                index === step && styles.current,
              ]}
            />
          ))}
        </Row>
      }
      footer={
        <>
          {last && error && <Callout tone="danger" text={error} />}
          <Button label={last ? 'Finish setup' : 'Continue'} onPress={goOn} />
        </>
      }
    >
      <ScrollBody key={step} gap={20}>
        <Intro {...steps[step]!} />
        {step === 0 && (
          <>
            <BusinessFields
              value={draft}
              nameError={error}
              onChange={(part) =>
                change(part.country ? regionIn(part.country, draft) : part)
              }
            />
            <Button label="Sign out" kind="plain" small onPress={signOut} />
          </>
        )}
        {step === 1 && (
          <>
            <AddressField
              label="Home base address"
              value={draft.home}
              error={error}
              onChange={(home) => change({ home })}
            />
            <BufferField
              value={draft.bufferMin}
              onChange={(bufferMin) => change({ bufferMin })}
            />
          </>
        )}
        {last && (
          <HoursEditor
            week={draft.week}
            onChange={(week) => change({ week })}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
