import type { Problem } from '@fire/core';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProblemText } from '../../hooks/useProblemText';
import { useIsTextLarge } from '../../hooks/useTextScale';
import { useWhilePaused } from '../../hooks/useWhilePaused';
import { useAppNavigation } from '../../navigation/hooks';
import { Button, type ButtonProps } from '../common/Button';
import { Inline } from '../common/Layout';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { FormError } from './fields';
import { KeyboardSafe } from './KeyboardSafe';
import { RecordGone } from './RecordGone';
import { useLeaveGuard } from './useLeaveGuard';
import { runAction, useSubmit, type Form, type FormResult } from './useSchemaForm';

type Save<Output> = (values: Output) => FormResult;

interface EditorProps<Output> {
  form: Form<Output>;
  /** From `useEditor`: whether the record is gone, and why the server refused the edit that is being fixed. */
  record?: { missing: boolean; refusal: Problem | undefined };
  children: ReactNode;
  onSave: Save<Output>;
  saveLabel?: string;
  saveVariant?: ButtonProps['variant'];
  /** Where to go after a save or a delete. By default, back. */
  onDone?: () => void;
  /** Saves and stays, as "Save and add another" does. Reset the form in it. */
  secondAction?: { label: string; onSave: Save<Output> };
  /** A red button under the fields. It has its own `onDone` where the screen before showed what it deletes. */
  remove?: { label: string; onPress: () => FormResult; onDone?: () => void };
  /** Stays in sight above Save, such as a running total. */
  summary?: ReactNode;
}

/** A screen of fields with Save in a fixed footer. It asks before typed text is discarded. */
export function Editor<Output>(props: EditorProps<Output>) {
  const { form, record, children, onSave, saveLabel, saveVariant, secondAction, remove, summary } = props;
  const { t } = useTranslation();
  const textOf = useProblemText();
  const { goBack } = useAppNavigation();
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
  const allowLeaving = useLeaveGuard(isDirty);
  const submit = useSubmit(form);
  // An editor that is about to close need not be drawn again for its own edit.
  const whilePaused = useWhilePaused();
  // Enlarged, a full footer would leave no room for the fields above the keyboard.
  const isLarge = useIsTextLarge();
  const [removing, setRemoving] = useState(false);
  if (record?.missing) return <RecordGone />;

  const leaveIf = (done: boolean, leave = props.onDone ?? goBack) => {
    if (!done) return;
    allowLeaving();
    leave();
  };
  const runRemove = async (action: () => FormResult) => {
    setRemoving(true);
    leaveIf(await runAction(form, action), remove?.onDone);
    setRemoving(false);
  };

  const second = secondAction && (
    <Button
      compact={!isLarge}
      variant="secondary"
      label={secondAction.label}
      disabled={isSubmitting}
      onPress={() => submit(secondAction.onSave)}
      style={!isLarge && styles.second}
    />
  );
  const footer = (
    <>
      <FormError control={form.control} />
      {!errors.root && Object.keys(errors).length > 0 && (
        <Text variant="caption" color="danger" align="center">
          {t('problems.invalid')}
        </Text>
      )}
      {!isLarge && summary}
      <Inline align="stretch">
        {!isLarge && second}
        <Button
          label={saveLabel ?? t('common.save')}
          variant={saveVariant}
          busy={isSubmitting}
          onPress={() => whilePaused(async () => leaveIf(await submit(onSave)))}
          style={styles.save}
        />
      </Inline>
    </>
  );

  return (
    <KeyboardSafe>
      <Screen footer={footer}>
        {record?.refusal && <Notice tone="warning" title={t('common.refused')} message={textOf(record.refusal)} />}
        {children}
        {isLarge && summary}
        {isLarge && second}
        {remove && (
          <Button
            variant="dangerPlain"
            icon="trash-outline"
            label={remove.label}
            disabled={removing}
            onPress={() => runRemove(remove.onPress)}
          />
        )}
      </Screen>
    </KeyboardSafe>
  );
}

const styles = StyleSheet.create({ save: { flex: 2 }, second: { flex: 3, alignSelf: 'stretch' } });
